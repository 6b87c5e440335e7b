import { z } from 'zod';
import { NumberFormatError } from './numbers.js';
import { normalizeWhitespace } from './text.js';

const MAX_TEXT_LENGTH = 500;

/** Single-line text. Absent and null become ''. */
export const textField = z
  .string('Enter text here.')
  .max(MAX_TEXT_LENGTH, 'That is too long.')
  .nullish()
  .transform((text) => normalizeWhitespace(text ?? ''));

/**
 * A number, or text that `parseText` reads as one. Absent, null and blank become null.
 *
 * @param {(text: string) => number} parseText
 */
export function createNumberField(parseText) {
  return z
    .union([z.number(), z.string()], 'Enter a number.')
    .nullish()
    .transform((value, context) => {
      if (typeof value !== 'string') return value ?? null;
      if (value.trim() === '') return null;
      try {
        return parseText(value);
      } catch (error) {
        if (!(error instanceof NumberFormatError)) throw error;
        context.addIssue(error.message);
        return z.NEVER;
      }
    });
}

/**
 * Adapts a rule to zod's `superRefine`.
 *
 * @param {(value: object) => Record<string, string | null | false>} findErrors Returns messages
 *   keyed by dotted field path. Falsy entries are ignored.
 */
export function createRefinement(findErrors) {
  return (value, context) => {
    for (const [path, message] of Object.entries(findErrors(value))) {
      if (message) context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  };
}

/** Reads both an absent value and null as `defaultValue`. */
export function createOptionalField(schema, defaultValue = null) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}
