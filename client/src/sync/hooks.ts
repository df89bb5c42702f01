import { useStoreQuery } from "@/store";
import type { SyncPosition } from "@/store/households";

function useHouseholds(): SyncPosition[] | undefined {
  return useStoreQuery(["sync"], ["households"], (store) => store.households()).data;
}

/** True until the server has first answered this device, so that "none yet" is never mistaken for "none". */
export function useIsAwaitingFirstPull(): boolean {
  return useHouseholds()?.some(({ cursor }) => cursor === null) ?? true;
}

/** When this device last knew that it had everyone's changes. Null if it never has. */
export function useLastCheckedMs(): number | null {
  const times = useHouseholds()?.map(({ checkedAtMs }) => checkedAtMs ?? 0) ?? [0];
  return Math.min(...times) || null;
}
