import type { Unsubscribe } from "@/lib/services";

/** A settable stand-in for ConnectivityService and LifecycleService. */
export class FakeBooleanSource {
  private readonly listeners = new Set<(value: boolean) => void>();

  constructor(public value = true) {}

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }
}
