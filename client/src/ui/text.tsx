import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TONES, type Tone } from "./tones";

const VARIANTS = {
  display: "text-display font-bold",
  headline: "text-headline font-bold",
  title: "text-title font-semibold",
  body: "text-body",
  label: "text-body font-semibold",
  caption: "text-caption",
  eyebrow: "text-caption font-semibold uppercase tracking-wide",
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading of this level for screen readers. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = "body", tone, heading, className = "", ...props }: TextProps): ReactElement {
  const color = TONES[tone ?? (variant === "caption" || variant === "eyebrow" ? "secondary" : "main")].text;
  const role = heading && ({ role: "heading", "aria-level": heading } as const);
  return <NativeText {...role} {...props} className={`${VARIANTS[variant]} ${color} ${className}`} />;
}
