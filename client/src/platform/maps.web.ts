/** Each of these opens the maps app of a device that has one, and a web page elsewhere. */
export function mapSearchUrl(query: string): string {
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  const start = isApple ? "https://maps.apple.com/?q=" : "https://www.google.com/maps/search/?api=1&query=";
  return start + encodeURIComponent(query);
}
