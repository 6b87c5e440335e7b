import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';
import { APPLE_ROOT_FINGERPRINT } from '../../server/gateways/store-billing/appleSignature.js';
import { readReferenceFile, REQUIRES_REFERENCE_DATA } from '../support/referenceData.js';

test('the pinned fingerprint is that of Apple Root CA - G3', REQUIRES_REFERENCE_DATA, () => {
  const root = new X509Certificate(readReferenceFile('store-billing/AppleRootCA-G3.pem'));
  assert.equal(root.fingerprint256, APPLE_ROOT_FINGERPRINT);
});
