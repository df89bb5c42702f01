import { Directory, Paths } from "expo-file-system";

/** On Android the receiving app may read a file long after the share sheet has closed, so it is not deleted then. */
export const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

export function eraseSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
