/** The messages that `schema` gives for `input`, keyed by dotted field path. */
export function getFieldErrors(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]).reverse());
}
