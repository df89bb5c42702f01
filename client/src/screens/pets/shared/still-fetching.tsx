import type { ReactElement } from "react";
import { useLastCheckedMs } from "@/sync";
import { Banner } from "@/ui";

/** A new device has the recent days first, so what it shows of a long record may not be all of it. */
export function StillFetching(): ReactElement | null {
  if (useLastCheckedMs() !== null) return null;
  return (
    <Banner tone="warning" message="This device has not fetched the whole record yet, so older days may be missing." />
  );
}
