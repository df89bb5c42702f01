import { MINUTE_MS } from "@senior-pet-care/core";
import type { Documents } from "./types";

export const documents: Documents = {
  // expo-print would print the app's own page here.
  async print(html) {
    const frame = document.createElement("iframe");
    frame.sandbox.add("allow-same-origin", "allow-modals");
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.srcdoc = html;
    const loaded = new Promise((resolve) => frame.addEventListener("load", resolve));
    document.body.append(frame);
    await loaded;
    const page = frame.contentWindow!;
    // A phone's browser reads the page for as long as its dialog is open, which can be well after this event.
    page.addEventListener("afterprint", () => setTimeout(() => frame.remove(), 5 * MINUTE_MS));
    page.print();
  },
  sharePdf: null,
  async shareFile({ name, mimeType, text }) {
    const anchor = document.createElement("a");
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    setTimeout(() => URL.revokeObjectURL(anchor.href), MINUTE_MS);
  },
};
