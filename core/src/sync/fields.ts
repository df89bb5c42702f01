import type { z } from "zod";
import { Refusal } from "../schemas/errors";
import { entryOf, RECORD_KINDS, type RecordKind } from "./kinds";
import { latest, type MergeRule } from "./merge-rules";

/** A field that edits can change. */
export interface Field {
  name: string;
  schema: z.ZodType;
  storedSchema: z.ZodType;
  rule: MergeRule;
  /** What it reads as while no edit has set it. Undefined if a row cannot do without it. */
  fallback: unknown;
  /** The fields that are saved whenever it is, itself among them. */
  group: readonly string[];
}

function listFields(kind: RecordKind): Map<string, Field> {
  const { schema, key, merge, together } = entryOf(kind);
  const fields = Object.entries<z.ZodType>(schema.shape)
    .filter(([name]) => ![...key, "petId", "updatedAt"].includes(name))
    .map(([name, field]): Field => {
      const rule = merge?.[name] ?? latest;
      return {
        name,
        rule,
        schema: field,
        storedSchema: rule.storedSchema?.(field) ?? field,
        fallback: field.safeParse(undefined).data,
        group: together?.find((group) => group.includes(name)) ?? [name],
      };
    });
  return new Map(fields.map((field) => [field.name, field]));
}

const FIELDS = new Map(RECORD_KINDS.map((kind) => [kind, listFields(kind)]));

export function fieldsOf(kind: RecordKind): ReadonlyMap<string, Field> {
  return FIELDS.get(kind)!;
}

/** Throws a refusal that names the field. */
export function parseField(name: string, schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal("invalid", result.error.issues[0]?.message ?? "Check the details", name);
}
