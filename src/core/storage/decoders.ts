import type { z } from "zod";

export interface Decoded<Value> {
  /** All that could be read. */
  value: Value;
  isCorrupt: boolean;
}

/** Decodes a stored record. `text` is null when the record does not exist. */
export type Decoder<Value> = (text: string | null) => Decoded<Value>;

/** Returns undefined for invalid JSON, which no schema here accepts. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createValueDecoder<Value>(
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Decoder<Value> {
  return (text) => {
    if (text === null) {
      return { value: defaultValue, isCorrupt: false };
    }
    const result = schema.safeParse(parseJson(text));
    return {
      value: result.success ? result.data : defaultValue,
      isCorrupt: !result.success,
    };
  };
}

/** Validates each item separately, so that one invalid item does not lose the others. */
export function createListDecoder<Item>(
  itemSchema: z.ZodType<Item>,
): Decoder<Item[]> {
  return (text) => {
    const items = parseJson(text ?? "[]");
    if (!Array.isArray(items)) {
      return { value: [], isCorrupt: true };
    }
    const value = items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    });
    return { value, isCorrupt: value.length < items.length };
  };
}
