import type { Page } from "@playwright/test";

/** All that a script can read from the browser's cookies, web storage and files, as one text to search. */
export function readableStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    async function textOf(file: FileSystemFileHandle): Promise<string> {
      try {
        return await (await file.getFile()).text();
      } catch (error) {
        // The app wrote to the file while it was being read.
        if (error instanceof DOMException && error.name === "NotReadableError") return textOf(file);
        throw error;
      }
    }
    async function read(folder: FileSystemDirectoryHandle): Promise<string[]> {
      const texts: string[] = [];
      for await (const entry of folder.values()) {
        texts.push(...(entry.kind === "file" ? [await textOf(entry)] : await read(entry)));
      }
      return texts;
    }
    const files = await read(await navigator.storage.getDirectory());
    return [
      document.cookie,
      JSON.stringify({ ...localStorage }),
      JSON.stringify({ ...sessionStorage }),
      ...files,
    ].join();
  });
}
