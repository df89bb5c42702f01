import { z } from "zod";

/** How one field reads when people have changed it without seeing each other's change. */
export interface MergeRule {
  /** The field's value, from the values that no edit has replaced, oldest first. There is at least one. */
  read(values: unknown[]): unknown;
  /** What an edit stores to take the field from `before` to `after`. Left out, it stores `after`. */
  write?(change: { before: unknown; after: unknown; stored: unknown[]; editName: string }): unknown;
  /** Checks what `write` stores. Left out, the field's own schema does. */
  storedSchema?(field: z.ZodType): z.ZodType;
  /** Replaced values are kept, `read` gets them too, and the row lists them in `history`. */
  keepsHistory?: true;
}

export function isSameValue(a: unknown, b: unknown): boolean {
  if (typeof a !== "object" || typeof b !== "object" || a === null || b === null) return a === b;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => isSameValue(value, (b as Record<string, unknown>)[key]))
  );
}

/** The default: the later edit wins. */
export const latest: MergeRule = { read: (values) => values.at(-1) };

/** Set when the record is made, and never changed. */
export const first: MergeRule = { read: (values) => values[0] };

/** Free text: each person's is kept, as a paragraph of its own. */
export const everyText: MergeRule = {
  read: (texts) => (texts.length === 1 ? texts[0] : [...new Set(texts.filter(Boolean))].join("\n\n") || null),
};

/** The later edit wins, and the value at any earlier time stays known. */
export const history = { ...latest, keepsHistory: true } as const;

/** As `history`, for an object whose keys change separately. A revision holds only the keys that it set. */
export const historyByKey = {
  keepsHistory: true,
  read: (changes) => Object.assign({}, ...changes) as object,
  write: ({ before = {}, after }) =>
    Object.fromEntries(
      Object.entries(after as object).filter(
        ([key, value]) => !isSameValue(value, (before as Record<string, unknown>)[key]),
      ),
    ),
} as const satisfies MergeRule;

/** Null text marks an item as removed, so that an older copy of the list cannot bring it back. */
export type ListItem = [name: string, text: string | null];

const MAX_LIST_ITEMS = 1000;
const REMOVED_ITEMS_KEPT = 100;

function joinLists(lists: unknown[]): ListItem[] {
  const texts = new Map<string, string | null>();
  for (const [name, text] of (lists as ListItem[][]).flat()) if (texts.get(name) !== null) texts.set(name, text);
  return [...texts];
}

/** A list of texts, in which everyone's additions and removals all count. The same text may be in it twice. */
export const everyItem: MergeRule = {
  read: (lists) => joinLists(lists).flatMap(([, text]) => text ?? []),
  write({ before, after, stored, editName }) {
    const unseen = joinLists(stored);
    const take = (text: string, from: ListItem[]): ListItem[] => {
      const index = from.findIndex((item) => item[1] === text);
      return index < 0 ? [] : from.splice(index, 1);
    };
    const seenTexts = (before as string[] | undefined) ?? unseen.flatMap(([, text]) => text ?? []);
    const seen = seenTexts.flatMap((text): ListItem[] => [take(text, unseen)[0] ?? ["", text]]);
    const listed = (after as string[]).map((text, index) => take(text, seen)[0] ?? [`${editName}-${index}`, text]);
    const removed = [...unseen.filter(([, text]) => text === null), ...seen.map(([name]) => [name, null])];
    // An item with no name was on the person's screen, but someone else has removed it since.
    return [...listed, ...unseen.filter(([, text]) => text !== null), ...removed.slice(-REMOVED_ITEMS_KEPT)].filter(
      ([name]) => name !== "",
    );
  },
  storedSchema(field) {
    const { element } = (field as z.ZodDefault<z.ZodArray<z.ZodType>>).unwrap();
    return z.array(z.tuple([z.string().regex(/^[\w-]{1,80}$/), element.nullable()])).max(MAX_LIST_ITEMS);
  },
};
