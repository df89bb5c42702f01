import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useUser } from "@/account";

const HOMES = { owner: "/pets", vet: "/queue" } as const;

export default function Index(): ReactElement {
  const user = useUser();
  return <Redirect href={user ? HOMES[user.role] : "/sign-in"} />;
}
