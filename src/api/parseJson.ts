import type {z} from 'zod';

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Schema extends z.ZodType>(
  text: string | null | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
