import { createStore, useStore } from "zustand";
import { watchNetwork } from "./connectivity";

/** Undefined until the device has said, which counts as online so that nothing waits for it. */
const current = createStore<{ network?: string | null }>(() => ({}));
watchNetwork((network) => current.setState({ network }));

/** Whether the device has a network. The server may still be out of reach. */
export function isOnline(): boolean {
  return current.getState().network !== null;
}

export function useOnline(): boolean {
  return useStore(current, ({ network }) => network !== null);
}

/** Also fires, with true, when a phone moves from one network to another. */
export function onNetworkChange(listener: (online: boolean) => void): () => void {
  return current.subscribe(({ network }, before) => {
    const confirmsAssumption = before.network === undefined && network !== null;
    if (network !== before.network && !confirmsAssumption) listener(network !== null);
  });
}
