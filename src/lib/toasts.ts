import { createStore, type StoreApi } from "zustand";

import { classify } from "./errors";
import { createRequiredContext } from "./required-context";

export interface Toast {
  id: number;
  message: string;
  kind: "done" | "problem";
}

export interface Toasts {
  store: StoreApi<{ current: Toast | null }>;
  confirm(message: string): void;
  warn(message: string): void;
  report(error: unknown): void;
  dismiss(): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ current: Toast | null }>(() => ({ current: null }));
  let lastId = 0;
  const show = (message: string, kind: Toast["kind"]): void =>
    store.setState({ current: { id: ++lastId, message, kind } });
  return {
    store,
    confirm: (message) => show(message, "done"),
    warn: (message) => show(message, "problem"),
    report: (error) => show(classify(error, "unexpected").message, "problem"),
    dismiss: () => store.setState({ current: null }),
  };
}

export const [ToastsContext, useToasts] = createRequiredContext<Toasts>("Toasts");
