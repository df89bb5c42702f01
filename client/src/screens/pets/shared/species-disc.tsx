import type { Species } from "@senior-pet-care/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, IconDisc } from "@/ui";

/** On a 48 by 48 grid. The icon font has neither animal. */
const FACES = {
  cat: {
    tone: "warm",
    tint: "bg-warm/[.12]",
    head: "M8 7l10 7q6-1.6 12 0l10-7v15q2 3 2 7c0 8-8 13-18 13S6 37 6 29q0-4 2-7z",
    eyes: "M17 25v2M31 25v2",
    muzzle: "M22.5 31h3L24 32.5zM24 32.5c0 3-3 3.5-4.5 2M24 32.5c0 3 3 3.5 4.5 2",
  },
  dog: {
    tone: "teal",
    tint: "bg-teal/[.12]",
    head: "M18 9h12c4 4 5 12 5 19 0 9-5 14-11 14s-11-5-11-14c0-7 1-15 5-19zM13.5 9C7 9 3 18 3 25c0 5 5 6 6 2 0-6 1-13 4.5-18zM34.5 9C41 9 45 18 45 25c0 5-5 6-6 2 0-6-1-13-4.5-18z",
    eyes: "M19 21v.5M29 21v.5",
    muzzle: "M21.5 29h5v1L24 32l-2.5-2zM22 30h4M24 32c0 4-3 5-5 3.5M24 32c0 4 3 5 5 3.5",
  },
} as const;

/** Decoration: the species is also given in words. */
export function SpeciesDisc({ species, size }: { species: Species; size: number }): ReactElement {
  if (species === "other") return <IconDisc name="paw" tone="indigo" size={size} />;
  const { tone, tint, head, eyes, muzzle } = FACES[species];
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full ${tint}`}
    >
      <Svg width={size * 0.7} height={size * 0.7} viewBox="0 0 48 48" strokeLinecap="round" strokeLinejoin="round">
        <Path d={head} fill={colors[tone]} stroke={colors[tone]} strokeWidth={2} />
        <Path d={eyes} stroke={colors.card} strokeWidth={4} />
        <Path d={muzzle} fill="none" stroke={colors.card} strokeWidth={1.8} />
      </Svg>
    </View>
  );
}
