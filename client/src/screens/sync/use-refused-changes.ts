import { useStoreQuery, type RefusedChange } from "@/store";

export function useRefusedChanges(): RefusedChange[] {
  return useStoreQuery(["sync"], ["refused"], (store) => store.refusedChanges()).data ?? [];
}
