import { useUser } from "@/account";

/** How to name whoever made a record or an edit for a pet, as in "Given by you". Null if that is not known. */
export type NameOf = (userId: string | null, petId: string) => string | null;

export function useNameOf(): NameOf {
  const ownId = useUser()?.id;
  return (userId) => (userId === null ? null : userId === ownId ? "you" : "someone else");
}

/** " by you", or nothing. */
export function byWhom(name: string | null): string {
  return name ? ` by ${name}` : "";
}
