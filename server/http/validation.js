import { z } from 'zod';
import { NotFoundError, ValidationError } from './errors.js';

export const MAX_NESTING_DEPTH = 16;
// zod reports every invalid entry, so a long list would cost far more to refuse than to send.
export const MAX_LIST_LENGTH = 1000;

export const idParamsSchema = z.object({ id: z.guid() });

/** Refuses a JSON body that exceeds MAX_NESTING_DEPTH or MAX_LIST_LENGTH. */
export function assertBodyLimits(value, depth = 0) {
  if (value === null || typeof value !== 'object') return;
  if (depth >= MAX_NESTING_DEPTH) {
    throw new ValidationError({ body: 'That request is nested too deeply.' });
  }
  if (Array.isArray(value) && value.length > MAX_LIST_LENGTH) {
    throw new ValidationError({ body: 'A list in that request is too long.' });
  }
  Object.values(value).forEach((entry) => assertBodyLimits(entry, depth + 1));
}

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
function sanitizeInput(value) {
  if (typeof value === 'string') return value.replaceAll('\0', '').toWellFormed();
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map(sanitizeInput);
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [key, sanitizeInput(entry)]),
  );
}

/** Parses `input` with a zod schema or throws a ValidationError with each field's first message. */
export function parseInput(schema, input) {
  const result = schema.safeParse(sanitizeInput(input));
  if (result.success) return result.data;
  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ValidationError(fields);
}

/** A malformed path parameter identifies no record, so it is a 404. */
export function parsePathParams(schema, params) {
  const result = schema.safeParse(sanitizeInput(params));
  if (!result.success) throw new NotFoundError();
  return result.data;
}
