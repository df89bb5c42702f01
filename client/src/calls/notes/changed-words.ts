import { diffArrays } from "diff";

export interface Passage {
  text: string;
  isChanged: boolean;
}

/** Whole words, so that "5" becoming "0.5" marks all of the amount. Chinese and Japanese have no spaces to split at. */
const wordsOf = (text: string): string[] => text.match(/\s+|[\u3040-\u9fff]|[^\s\u3040-\u9fff]+/g) ?? [];

/** All of `text`, with the words marked that `other` lacks. */
export function changedWords(text: string, other: string): Passage[] {
  return diffArrays(wordsOf(other), wordsOf(text))
    .filter(({ removed }) => !removed)
    .map(({ value, added }) => ({ text: value.join(""), isChanged: added }));
}
