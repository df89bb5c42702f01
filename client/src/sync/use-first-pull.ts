import { useOnline } from "@/platform/network";
import { useStoreQuery } from "@/store";
import { useSyncActivity } from "./start-sync";

/** True while a device that has never pulled is about to, so that "none yet" is not mistaken for "none". */
export function useIsAwaitingFirstPull(): boolean {
  const hasPulled = useStoreQuery(["sync"], ["has-pulled"], async (store) => (await store.cursor()) !== null).data;
  const isFailing = useSyncActivity(({ status }) => status === "failing");
  return useOnline() && !isFailing && !hasPulled;
}
