import { type AxiosAdapter, AxiosError, getAdapter } from "axios";

import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";

import { usePreviewDevice } from "./preview-device";

export const API_URL = process.env.EXPO_PUBLIC_API_URL;

export const previewConnectivity = new FakeBooleanSource(
  usePreviewDevice.getState().network !== "offline",
);
usePreviewDevice.subscribe(({ network }) =>
  previewConnectivity.setValue(network !== "offline"),
);

/** Sends a request, or fails it as the selected network state would. */
export const sendPreviewRequest: AxiosAdapter = async (config) => {
  const { network } = usePreviewDevice.getState();
  if (network === "offline")
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (network === "server-error") {
    const data = {
      code: "service_unavailable",
      message: "The preview's network state is server-error",
    };
    const response = {
      status: 503,
      statusText: "Service Unavailable",
      headers: {},
      data,
      config,
    };
    throw new AxiosError(
      data.message,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return getAdapter("xhr")(config);
};
