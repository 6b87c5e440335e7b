import assert from 'node:assert/strict';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';
import { readReferenceFile } from './referenceData.js';

/** Rewrites the OpenAPI 3.0 keywords that JSON Schema spells differently. */
function convertSchema(key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  const { exclusiveMinimum, exclusiveMaximum, nullable, example, examples, ...schema } = value;
  if (exclusiveMinimum)
    schema.exclusiveMinimum = exclusiveMinimum === true ? (schema.minimum ?? 0) : exclusiveMinimum;
  if (exclusiveMaximum)
    schema.exclusiveMaximum = exclusiveMaximum === true ? schema.maximum : exclusiveMaximum;
  return nullable === true ? { anyOf: [{ type: 'null' }, schema] } : schema;
}

/**
 * Loads an OpenAPI file from the reference data.
 *
 * @param {(document: object) => void} [correctDocument] Applies known corrections to the file.
 */
export function loadOpenApi(relativePath, correctDocument) {
  const text = readReferenceFile(relativePath);
  const source = relativePath.endsWith('.json')
    ? JSON.parse(text)
    : parseYaml(text, { uniqueKeys: false });
  correctDocument?.(source);
  const document = JSON.parse(JSON.stringify(source), convertSchema);
  const ajv = addFormats(
    new Ajv({ strict: false, validateSchema: false, unicodeRegExp: false, logger: false }),
  );

  ajv.addSchema({ components: document.components }, 'openapi');

  function resolveReference(object) {
    return object?.$ref
      ? object.$ref
          .split('/')
          .slice(1)
          .reduce((parent, key) => parent[key], document)
      : object;
  }

  function assertMatches(schema, value, description) {
    const validate = ajv.compile(
      JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"openapi#/')),
    );
    assert.ok(validate(value), `${description}: ${JSON.stringify(validate.errors)}`);
  }

  function getOperation({ method, path }) {
    const operation = document.paths[path]?.[method];
    assert.ok(operation, `${relativePath} has no operation ${method} ${path}`);
    return operation;
  }

  return {
    /** `path` is the template, such as "/payments/{payment_id}". */
    assertRequest({ method, path, query = {}, body, contentType = 'application/json' }) {
      const operation = getOperation({ method, path });
      const parameters = (operation.parameters ?? []).map(resolveReference);
      for (const [name, value] of Object.entries(query)) {
        const parameter = parameters.find((candidate) => candidate.name === name);
        assert.ok(parameter, `${method} ${path} has no query parameter ${name}`);
        assertMatches(parameter.schema, value, `${method} ${path} query parameter ${name}`);
      }
      if (body !== undefined) {
        const { schema } = resolveReference(operation.requestBody).content[contentType];
        assertMatches(schema, body, `${method} ${path} request body`);
      }
    },

    assertResponse({ method, path, status, body, contentType = 'application/json' }) {
      const response = resolveReference(getOperation({ method, path }).responses[status]);
      assert.ok(response, `${method} ${path} has no response with status ${status}`);
      assertMatches(
        response.content[contentType].schema,
        body,
        `${method} ${path} response ${status}`,
      );
    },
  };
}
