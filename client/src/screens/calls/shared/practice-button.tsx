import { router } from "expo-router";
import type { ReactElement } from "react";
import { useServerInfo } from "@/account";
import { useCall } from "@/calls/hooks";
import { startPractice } from "@/calls/practice/practice";
import { hasOpenCall } from "@/calls/shown-call";
import { useCallStart } from "@/calls/use-call-start";
import { Button } from "@/ui";
import { StartProblemBanner } from "./start-problem";

/** Exists only beside a local server. */
export function PracticeButton(): ReactElement | null {
  const isLocal = useServerInfo()?.local;
  const isInCall = useCall(hasOpenCall);
  const { start, isStarting, problem } = useCallStart();
  if (!isLocal) return null;

  async function practise(): Promise<void> {
    if (await start("wanted", startPractice)) router.navigate("/call");
  }

  return (
    <>
      <Button
        label="Try a practice call"
        icon="play-circle-outline"
        variant="outline"
        busy={isStarting}
        disabled={isInCall}
        onPress={practise}
      />
      <StartProblemBanner problem={problem} />
    </>
  );
}
