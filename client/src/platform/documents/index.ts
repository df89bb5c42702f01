import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { eraseSharedFiles, sharedFolder } from "./shared-folder";
import { PAGE_MARGIN_PT, type Documents } from "./types";

// iOS takes a page's margins from here, and Android from its CSS.
const margins = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

function fileToShare(name: string): File {
  eraseSharedFiles();
  const folder = sharedFolder();
  folder.create();
  return new File(folder, name);
}

export const documents: Documents = {
  async print(html) {
    try {
      await printAsync({ html, margins });
    } catch (error) {
      // This is how iOS says that the dialog was closed.
      if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },
  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html, margins });
    const file = fileToShare(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
  async shareFile({ name, mimeType, text }) {
    const file = fileToShare(name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
