import { useOnline } from "@/platform/network";
import { useStoreQuery } from "@/store";
import { useSyncActivity } from "./start-sync";

/** True while a device that has never pulled is about to, so that "none yet" is not mistaken for "none". */
export function useIsAwaitingFirstPull(): boolean {
  const cursor = useStoreQuery(["sync"], ["cursor"], (store) => store.cursor()).data;
  const isFailing = useSyncActivity(({ status }) => status === "failing");
  return useOnline() && !isFailing && (cursor ?? null) === null;
}
