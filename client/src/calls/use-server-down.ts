import { SECOND_MS } from "@senior-pet-care/core";
import { useEffect, useState } from "react";
import { useLobbyView } from "./hooks";

/** Long enough for a slow link to connect, or for an expired token to be renewed. */
const PATIENCE_MS = 4 * SECOND_MS;

/** True once the server has been out of reach for a few seconds, whether it refuses connections or never answers. */
export function useServerDown(): boolean {
  const isConnected = useLobbyView(({ connected }) => connected);
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (isConnected) return;
    const timer = setTimeout(() => setIsOverdue(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isConnected]);
  return isOverdue;
}
