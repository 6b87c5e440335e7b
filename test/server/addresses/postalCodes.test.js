import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../dev/apiClient.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();
const client = await server.signUp();

async function fetchPlaces(parameters) {
  const path = `/v1/addresses/postal-codes?${new URLSearchParams(parameters)}`;
  return requireSuccess(await client.get(path)).places;
}

for (const place of [
  { postal_code: '05602', city: 'Montpelier', region: 'VT' },
  { postal_code: '00901', city: 'San Juan', region: 'PR' },
  { postal_code: '09012', city: 'APO', region: 'AE' },
  { postal_code: '78501', city: 'McAllen', region: 'TX' },
]) {
  test(`ZIP Code ${place.postal_code} is ${place.city}, ${place.region}`, async () => {
    assert.deepEqual(await fetchPlaces({ postal_code: place.postal_code }), [place]);
  });
}

for (const [parameters, expectedCity] of [
  [{ postal_code: '05602-1234' }, 'Montpelier, VT'],
  [{ city: 'montp', region: 'Vermont' }, 'Montpelier, VT'],
  [{ city: 'montpleier', region: 'VT' }, 'Montpelier, VT'],
  [{ city: 'St. Johns', region: 'VT' }, 'Saint Johnsbury, VT'],
  [{ city: 'ft worth' }, 'Fort Worth, TX'],
  [{ city: 'Mayagüez' }, 'Mayaguez, PR'],
  [{ city: 'portland' }, 'Portland, OR'],
  [{ city: 'portland', near: '04011' }, 'Portland, ME'],
]) {
  test(`${JSON.stringify(parameters)} lists ${expectedCity} first`, async () => {
    const [{ city, region }] = await fetchPlaces(parameters);
    assert.equal(`${city}, ${region}`, expectedCity);
  });
}

test('a city lists its ZIP Codes in order', async () => {
  const places = await fetchPlaces({ city: 'Rutland', region: 'VT' });
  assert.deepEqual(
    places.map((place) => place.postal_code),
    ['05701', '05702'],
  );
});

for (const parameters of [
  {},
  { postal_code: '00000' },
  { postal_code: '056' },
  { postal_code: 'M5H 2N2' },
  { city: '%' },
]) {
  test(`${JSON.stringify(parameters)} lists no places`, async () => {
    assert.deepEqual(await fetchPlaces(parameters), []);
  });
}
