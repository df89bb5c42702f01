import { closeInBrowser, showInBrowser } from "../browser-notifications";
import type { CallNotification } from "./notification-types";

export function showNotification({ id, title, body, href, silent = false }: CallNotification): Promise<void> {
  return showInBrowser(title, { tag: id, body, data: { href }, silent });
}

export function clearNotification(id: CallNotification["id"]): Promise<void> {
  return closeInBrowser(id);
}
