/** A download belongs to the browser. */
export function eraseSharedFiles(): void {}
