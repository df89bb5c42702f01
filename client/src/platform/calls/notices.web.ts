import { closeInBrowser, showInBrowser } from "../browser-notifications";
import type { Notice } from "./notice-types";

export function showNotice({ id, title, body, href, silent = false }: Notice): Promise<void> {
  return showInBrowser(title, { tag: id, body, data: { href }, silent });
}

export function clearNotice(id: Notice["id"]): Promise<void> {
  return closeInBrowser(id);
}
