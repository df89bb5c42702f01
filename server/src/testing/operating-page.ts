import { readFileSync } from "node:fs";

const PAGE = new URL("../../../docs/operating.md", import.meta.url);

/** The code blocks of docs/operating.md in one language, so that tests can use them as they are written. */
export function documentedBlocks(language: string): string[] {
  const blocks = readFileSync(PAGE, "utf8").matchAll(new RegExp(`^\`\`\`${language}\\n(.*?)^\`\`\``, "gms"));
  return Array.from(blocks, ([, text]) => text!);
}
