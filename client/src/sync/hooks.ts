import { useStoreQuery } from "@/store";
import type { SyncPosition } from "@/store/households";

/** Every save and pull moves a position, so a screen redraws only for the part that it selects. */
function usePositions<Part>(select: (positions: SyncPosition[]) => Part): Part | undefined {
  return useStoreQuery(["sync"], ["households"], (store) => store.households(), select).data;
}

/** True until the server has first answered this device, so that "none yet" is never mistaken for "none". */
export function useIsAwaitingFirstPull(): boolean {
  return usePositions((all) => all.some(({ cursor }) => cursor === null)) ?? true;
}

/** When this device last knew that it had everyone's changes. Null if it never has. */
export function useLastCheckedMs(): number | null {
  return usePositions((all) => Math.min(...all.map(({ checkedAtMs }) => checkedAtMs ?? 0))) || null;
}
