import { FakeBooleanSource } from "@/dev/fakes/fake-boolean-source";

export const previewLifecycle = new FakeBooleanSource();
