import get from 'lodash/get.js';

/** Returns `schema` and every schema that it references or combines. */
function expandSchema(document, schema) {
  if (schema.$ref) return expandSchema(document, get(document, schema.$ref.split('/').slice(1)));
  const { allOf = [], oneOf = [], anyOf = [] } = schema;
  return [
    schema,
    ...[...allOf, ...oneOf, ...anyOf].flatMap((part) => expandSchema(document, part)),
  ];
}

/**
 * Lists the paths in `value` that none of `schemas` declares. A validator misses them wherever an
 * OpenAPI file allows additional properties, and the service then ignores a misspelled one.
 */
export function listUndeclaredProperties(document, schemas, value, path = []) {
  if (value === null || typeof value !== 'object') return [];
  const expandedSchemas = schemas.flatMap((schema) => expandSchema(document, schema));
  return Object.entries(value).flatMap(([key, child]) => {
    const childPath = [...path, key];
    const childSchemas = expandedSchemas
      .map((schema) => (Array.isArray(value) ? schema.items : schema.properties?.[key]))
      .filter(Boolean);
    return childSchemas.length === 0
      ? [childPath.join('.')]
      : listUndeclaredProperties(document, childSchemas, child, childPath);
  });
}
