import * as z from 'zod';

import { describeFieldError } from '../api/errors';
import type { FieldErrorCode } from '../api/generated';

/** Counts as the server does. String.length counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns zod options whose message is translated when validation runs. */
export function createFieldIssue(code: FieldErrorCode, limit?: number) {
  return { error: () => describeFieldError({ code, limit }) };
}

/** Validates trimmed text against an entry of limits.generated.ts. */
export function createTextSchema({
  minLength = 0,
  maxLength,
}: {
  minLength?: number;
  maxLength: number;
}) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= minLength, createFieldIssue('too_short', minLength))
    .refine((text) => countCodePoints(text) <= maxLength, createFieldIssue('too_long', maxLength));
}

/** Validates an array's length against an entry of limits.generated.ts. */
export function createListSchema<Item extends z.ZodType>(
  item: Item,
  { minItems = 0, maxItems }: { minItems?: number; maxItems: number },
) {
  return z
    .array(item)
    .min(minItems, createFieldIssue('too_few', minItems))
    .max(maxItems, createFieldIssue('too_many', maxItems));
}

/** Validates typed digits against an entry of limits.generated.ts. The value stays a string. */
export function createIntegerTextSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}) {
  return z
    .string()
    .trim()
    .min(1, createFieldIssue('required'))
    .regex(/^\d+$/, createFieldIssue('invalid'))
    .refine((text) => Number(text) >= minimum, createFieldIssue('too_small', minimum))
    .refine((text) => Number(text) <= maximum, createFieldIssue('too_large', maximum));
}
