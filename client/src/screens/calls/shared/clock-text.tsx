import type { ReactElement } from "react";
import { useServerNow } from "@/calls/hooks";
import { Text } from "@/ui";
import type { TextProps } from "@/ui/text";

/** Words that follow the server's clock. Only they are drawn again as it ticks. */
export function ClockText({ say, ...text }: TextProps & { say: (nowMs: number) => string }): ReactElement {
  return (
    <Text {...text} style={{ fontVariant: ["tabular-nums"] }}>
      {say(useServerNow())}
    </Text>
  );
}
