import { Unreachable } from "@/api";
import { messagesApi } from "@/calls/messages/photos";
import { historyPreference } from "@/calls/notes/history";
import { consultationsApi } from "@/calls/services";
import { documents } from "@/platform/documents";
import { currentStore, today } from "@/store";
import { exportRecords, withMessages } from "./account-export";
import { readReport, type ReportRequest } from "./document/read-report";
import { reportCsv } from "./document/report-csv";
import { reportHtml } from "./document/report-html";

export type ReportForm = "print" | "pdf" | "csv";

export async function handOverReport(form: ReportForm, request: ReportRequest): Promise<void> {
  const report = await readReport(currentStore(), request);
  const petName = report.pet.name.replace(/[^\p{L}\p{M}\p{N}]+/gu, "-").replace(/^-|-$/g, "") || "Pet";
  const name = `${petName}-${report.days.from}-to-${report.days.to}`;
  if (form === "csv")
    return documents.shareFile({ name: `${name}.csv`, mimeType: "text/csv", text: reportCsv(report) });
  const page = reportHtml(report, name);
  return form === "pdf" ? documents.sharePdf?.(`${name}.pdf`, page) : documents.print(page);
}

/** False if the server could not be reached, so that the file has the device's calls, without their messages. */
export async function handOverExport(email: string | undefined): Promise<boolean> {
  const store = currentStore();
  const fetched = await consultationsApi
    .list()
    .then((consultations) => withMessages(consultations, messagesApi))
    .catch((error: unknown) => {
      if (error instanceof Unreachable) return null;
      throw error;
    });
  const data = {
    exportedAt: new Date().toISOString(),
    account: { id: store.userId, email },
    ...(await exportRecords(store)),
    consultations: fetched ?? store.preference(historyPreference) ?? [],
  };
  const name = `senior-pet-care-${today()}.json`;
  await documents.shareFile({ name, mimeType: "application/json", text: JSON.stringify(data) });
  return fetched !== null;
}
