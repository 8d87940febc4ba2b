import { createStore, type StoreApi } from "zustand/vanilla";
import type { CommandResult } from "@/domain/command";

export type ToastMessage =
  | ({ kind: "commandResult" } & CommandResult)
  | { kind: "generatorStopped" }
  | { kind: "deviceShutDown" }
  | { kind: "shutdownUnconfirmed" }
  | { kind: "deviceForgotten" }
  | { kind: "saveFailed" };

export interface ToastState {
  /** A new object for every toast, also when the message repeats. */
  message: ToastMessage | null;
}

export interface ToastService {
  store: StoreApi<ToastState>;
  showToast(message: ToastMessage): void;
  hideToast(): void;
}

export function createToastService(): ToastService {
  const store = createStore<ToastState>(() => ({ message: null }));
  return {
    store,
    showToast: (message) => store.setState({ message }),
    hideToast: () => store.setState({ message: null }),
  };
}
