import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shipmentSchema } from '@parcelwren/rules/shipment';
import pick from 'lodash/pick.js';
import {
  BOSTON_RECIPIENT,
  buildShipment,
  SENDER,
  T_SHIRT_CUSTOMS,
} from '../../../dev/sampleShipments.js';
import { buildDomesticAddress } from '../../../server/gateways/usps/addressFields.js';
import { buildLabelRequest } from '../../../server/gateways/usps/labelPurchase.js';
import { buildCustoms, TO_CANADA, TO_MILITARY } from '../../support/uspsSamples.js';

const LONG_EMAIL = `${'a'.repeat(50)}@example.com`;

function buildBody(overrides, { service = 'priority', userEmail = 'robin@example.com' } = {}) {
  return buildLabelRequest({
    shipment: shipmentSchema.parse(buildShipment(overrides)),
    rate: { service, carrier_rate: {} },
    shipDate: '2027-01-12',
    labelFormat: 'pdf',
    user: { id: randomUUID(), email: userEmail },
    operatorEmail: 'labels@example.com',
  }).body;
}

function buildAddress(overrides) {
  return buildDomesticAddress({ ...BOSTON_RECIPIENT, ...overrides });
}

const ADDRESSEE_CASES = {
  'a name of several words is split before the last': [
    { name: 'Mary Ann Lee' },
    { firstName: 'Mary Ann', lastName: 'Lee' },
  ],
  'a single-word name is sent as the firm': [{ name: 'Cher' }, { firm: 'Cher' }],
  'a single-word name is kept beside a company': [
    { name: 'Cher', company: 'Acme' },
    { firstName: 'Cher', firm: 'Acme' },
  ],
  'a company needs no name': [{ name: '', company: 'Acme' }, { firm: 'Acme' }],
  'a name is transliterated': [{ name: 'Łukasz Groß' }, { firstName: 'Lukasz', lastName: 'Gross' }],
};

for (const [title, [overrides, expected]] of Object.entries(ADDRESSEE_CASES)) {
  test(title, () => {
    assert.deepEqual(pick(buildAddress(overrides), 'firstName', 'lastName', 'firm'), expected);
  });
}

test('an unverified address is sent as typed, with ignoreBadAddress', () => {
  const address = buildAddress({ postal_code: '02108-1234', verified: false });
  assert.deepEqual(pick(address, 'ZIPCode', 'ZIPPlus4', 'ignoreBadAddress'), {
    ZIPCode: '02108',
    ZIPPlus4: '1234',
    ignoreBadAddress: true,
  });
});

test('a verified address leaves validation and the ZIP+4 to USPS', () => {
  const address = buildAddress({ postal_code: '02108-1234', verified: true });
  assert.deepEqual(pick(address, 'ZIPCode', 'ZIPPlus4', 'ignoreBadAddress'), { ZIPCode: '02108' });
});

test('a recipient phone that USPS would refuse is omitted', () => {
  assert.equal(buildAddress({ phone: '+0123456' }).phone, undefined);
});

test('platformUserId has 30 alphanumeric characters', () => {
  assert.match(buildBody().senderAddress.platformUserId, /^[a-z\d]{30}$/);
});

test('a sender email that is too long falls back to the account email', () => {
  const { senderAddress } = buildBody({ from: { ...SENDER, email: LONG_EMAIL } });
  assert.equal(senderAddress.email, 'robin@example.com');
});

test('an account email that is too long falls back to the operator email', () => {
  assert.equal(buildBody({}, { userEmail: LONG_EMAIL }).senderAddress.email, 'labels@example.com');
});

test('15.999 oz stays below one pound', () => {
  assert.equal(buildBody({ weight_oz: 15.999 }).packageDescription.weight, 0.99994);
});

test('Priority Mail Express has its own insurance and signature codes', () => {
  const options = { insurance_cents: 20_000, signature: 'standard' };
  const { packageDescription } = buildBody(options, { service: 'priority_express' });
  assert.deepEqual(packageDescription.extraServices, [925, 981]);
});

test('3 shirts of 6 oz and $10 each are declared as 18 oz and $30', () => {
  const customs = buildCustoms({ quantity: 3, weight_oz: 6, value_cents: 1000 });
  const [line] = buildBody({ ...TO_CANADA, weight_oz: 20, customs }).customsForm.contents;
  assert.deepEqual([line.itemTotalWeight, line.itemTotalValue], [18 / 16, 30]);
});

test('rounded line weights never add up to more than the package', () => {
  const customs = buildCustoms(
    { quantity: 1, weight_oz: 15.999 },
    { quantity: 1, weight_oz: 0.001 },
  );
  const { contents } = buildBody({ ...TO_CANADA, weight_oz: 16, customs }).customsForm;
  assert.deepEqual(
    contents.map((line) => line.itemTotalWeight),
    [0.99993, 0.00007],
  );
});

test('a line weight that underflows is declared above zero', () => {
  const customs = buildCustoms({ quantity: 1, weight_oz: Number.MIN_VALUE });
  const [line] = buildBody({ ...TO_CANADA, customs }).customsForm.contents;
  assert.equal(line.itemTotalWeight, 0.00001);
});

test('a form without an ITN cites the low-value exemption', () => {
  assert.equal(buildBody(TO_MILITARY).customsForm.AESITN, 'NO EEI 30.37(a)');
});

test('a form for Canada cites the Canada exemption', () => {
  assert.equal(buildBody(TO_CANADA).customsForm.AESITN, 'NO EEI 30.36');
});

test('an ITN replaces the exemption', () => {
  const customs = { ...T_SHIRT_CUSTOMS, itn: 'X20270108123456' };
  assert.equal(buildBody({ ...TO_CANADA, customs }).customsForm.AESITN, 'X20270108123456');
});

test('with a customs form, a sender without a company is also named as the firm', () => {
  assert.equal(buildBody(TO_MILITARY).fromAddress.firm, SENDER.name);
});

test('a label without a signature or insurance has no signature method', () => {
  assert.equal('physicalSignatureRequired' in buildBody({}).packageDescription, false);
});
