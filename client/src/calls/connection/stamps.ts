/** Numbers signals by the server's clock, so that the newest wins even when it comes from another device. */
export function createStamps(serverNow: () => number): () => number {
  let last = 0;
  return () => (last = Math.max(last + 1, Math.round(serverNow())));
}
