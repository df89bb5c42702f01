export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** Hands what the app has made to the system: its printer, its share sheet or its downloads. */
export interface Documents {
  print(html: string): Promise<void>;
  /** Null where the print dialog itself saves a PDF. */
  sharePdf: ((name: string, html: string) => Promise<void>) | null;
  shareFile(file: TextFile): Promise<void>;
}

export const PAGE_MARGIN_PT = 40;
