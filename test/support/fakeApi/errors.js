import { AppError } from '../../../services/errors.js';

export function createApiError(status, code, userMessage = code, fields = undefined) {
  return new AppError(code, { status, userMessage, fields });
}

/** Validates as the server does: a 422 with each field's first message. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const entries = error.issues.map(({ path, message }) => [path.join('.'), message]);
  throw createApiError(422, 'invalid_input', entries[0][1], Object.fromEntries(entries.reverse()));
}

export function findById(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw createApiError(404, 'not_found');
  return record;
}
