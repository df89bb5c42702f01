import { Refusal } from "@senior-pet-care/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { describeError } from "@/api";
import { useLastCheckedMs } from "@/sync";
import { ListRow, useAnnouncement } from "@/ui";
import { handOverExport } from "./hand-over";

async function exportAll(email: string | undefined, hasWholeRecord: boolean): Promise<boolean> {
  if (!hasWholeRecord)
    throw new Refusal("invalid", "This device has not fetched all your records yet. Try again once it has.");
  return handOverExport(email);
}

export function ExportRow({ email }: { email: string | undefined }): ReactElement {
  const hasWholeRecord = useLastCheckedMs() !== null;
  const { mutate, isPending, error, data } = useMutation({ mutationFn: () => exportAll(email, hasWholeRecord) });
  const outcome =
    (isPending && "Making the file…") ||
    (error && describeError(error)) ||
    (data === false && "Exported, but for the messages and photos of calls, which need a connection.") ||
    undefined;
  useAnnouncement(outcome);
  return (
    <ListRow
      icon="download-outline"
      label="Export all my data"
      hint={outcome ?? "Pets, logs, entries, doses and calls, in one JSON file."}
      onPress={() => isPending || mutate()}
    />
  );
}
