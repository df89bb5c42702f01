import { MINUTE_MS, SECOND_MS } from "@senior-pet-care/core";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Pressable, Vibration, View } from "react-native";
import { Button, Text, useAnnouncement } from "@/ui";

const COUNT_MS = 30 * SECOND_MS;
const TICK_MS = 250;

interface Count {
  endsAtMs: number;
  breaths: number;
}

function wordsFor(count: Count | null, leftMs: number): { big: string; small: string } {
  if (!count) return { big: "Start", small: "Tap here at a breath, then at each one for 30 seconds" };
  if (leftMs > 0)
    return { big: String(count.breaths), small: `Tap at each breath · ${Math.ceil(leftMs / SECOND_MS)} s left` };
  return { big: "Done", small: `${count.breaths} in 30 seconds` };
}

/** The first tap starts the clock, and each later one is a breath. */
export function BreathCounter({ onCounted }: { onCounted: (perMinute: number) => void }): ReactElement {
  const [count, setCount] = useState<Count | null>(null);
  const [leftMs, setLeftMs] = useState(COUNT_MS);
  const isRunning = count !== null && leftMs > 0;
  const isDone = count !== null && !isRunning;
  const { big, small } = wordsFor(count, leftMs);
  useAnnouncement(isDone ? `Done. ${small}` : undefined);

  const tick = useEffectEvent(() => {
    if (!count) return;
    const left = count.endsAtMs - Date.now();
    setLeftMs(left);
    if (left > 0) return;
    // Whoever counts is watching the pet, not the screen.
    Vibration.vibrate();
    if (count.breaths > 0) onCounted(count.breaths * (MINUTE_MS / COUNT_MS));
  });
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function tap(): void {
    const nowMs = Date.now();
    setCount((last) => {
      if (!last) return { endsAtMs: nowMs + COUNT_MS, breaths: 0 };
      return nowMs <= last.endsAtMs ? { ...last, breaths: last.breaths + 1 } : last;
    });
  }

  function reset(): void {
    setCount(null);
    setLeftMs(COUNT_MS);
  }

  return (
    <View className="gap-1">
      {/* It stays in place at the end, so that one tap too many lands on nothing. */}
      <Pressable
        role="button"
        disabled={isDone}
        onPress={tap}
        className={`min-h-44 select-none items-center justify-center gap-1 rounded-2xl border-2 p-4 ${isDone ? "border-success bg-success/[.12]" : "border-teal bg-teal/[.12] active:bg-pressed"}`}
      >
        <Text variant="display" tone={isDone ? "success" : "teal"} className="tabular-nums">
          {big}
        </Text>
        <Text className="text-center">{small}</Text>
      </Pressable>
      {count && <Button label="Start again" icon="refresh" variant="ghost" onPress={reset} />}
    </View>
  );
}
