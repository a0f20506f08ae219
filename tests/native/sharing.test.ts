import { expect, jest, test } from "@jest/globals";
import { shareAsync } from "expo-sharing";

import { sharing } from "@/lib/native/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = {
  uri: "file:///exports/ride.gpx",
  name: "ride.gpx",
  mimeType: "application/gpx+xml",
};

test("opens the share sheet with the file's URI, type and name", async () => {
  await sharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, {
    mimeType: FILE.mimeType,
    dialogTitle: FILE.name,
  });
});

test("rejects if the share sheet cannot open", async () => {
  shareAsync.mockRejectedValueOnce(new Error("No activity"));

  await expect(sharing.shareFile(FILE)).rejects.toThrow("No activity");
});
