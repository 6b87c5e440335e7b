import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { buildShipment, T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../../dev/sampleShipments.js';
import { buildOpenApiDocument, OPEN_API_PATH } from '../../../scripts/openApiDocument.js';

const document = JSON.parse(readFileSync(OPEN_API_PATH, 'utf8'));

test('docs/openapi.json matches the route table', () => {
  const isCurrent = JSON.stringify(document) === JSON.stringify(buildOpenApiDocument());
  assert.ok(isCurrent, 'docs/openapi.json is stale: run `npm run docs:api`');
});

test('docs/openapi.json is valid OpenAPI 3.1', async () => {
  assert.deepEqual(await new Validator().validate(OPEN_API_PATH), { valid: true });
});

test('a documented body schema tells a valid shipment from an invalid one', () => {
  const { schema } = document.paths['/v1/shipments'].post.requestBody.content['application/json'];
  const validate = addFormats(new Ajv({ allowUnionTypes: true })).compile(schema);
  assert.equal(validate(buildShipment({ to: TORONTO_RECIPIENT, customs: T_SHIRT_CUSTOMS })), true);
  assert.equal(validate(buildShipment({ package_type: 'barrel' })), false);
});
