import { useImperativeHandle, useRef, type ReactElement } from "react";
import { fieldBox, FieldFrame } from "./field-frame";
import type { MomentFieldProps } from "./moment-field-props";

export function MomentField({ mode, value, onChange, min, max, ref, ...frame }: MomentFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  return (
    <FieldFrame {...frame}>
      {({ accessibilityHint, ...access }) => (
        <input
          ref={inputRef}
          type={mode}
          value={value}
          min={min}
          // Without a limit, browsers wait for a six-digit year.
          max={max ?? (mode === "date" ? "2999-12-31" : undefined)}
          onChange={(event) => onChange(event.target.value)}
          {...access}
          className={`${fieldBox(frame.error)} w-full min-w-0 py-2.5 text-body text-main`}
        />
      )}
    </FieldFrame>
  );
}
