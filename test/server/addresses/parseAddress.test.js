import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BLANK_ADDRESS } from '@parcelwren/rules/address';
import pick from 'lodash/pick.js';
import { parseAddress } from '../../../server/features/addresses/parser/parseAddress.js';

const BLOCK = 'Nora Quill\n418 Maple Ave\nBurlington, VT 05401';
const BLOCK_ADDRESS = {
  ...BLANK_ADDRESS,
  name: 'Nora Quill',
  street1: '418 Maple Ave',
  city: 'Burlington',
  region: 'VT',
  postal_code: '05401',
};
const OTHER_BLOCK = 'Al Roth\n9 Lee St\nOcala, FL 34471';

function assertFields(text, expected) {
  assert.deepEqual(pick(parseAddress(text).address, Object.keys(expected)), expected);
}

test('a clean block fills all ten fields and none is uncertain', () => {
  const text =
    'Nora Quill\nLantern Books LLC\n418 Maple Ave\nSuite 2\nBurlington, VT 05401\nUSA\n(802) 555-0134\nnora@example.com';
  assert.deepEqual(parseAddress(text), {
    address: {
      ...BLOCK_ADDRESS,
      company: 'Lantern Books LLC',
      street2: 'Suite 2',
      phone: '(802) 555-0134',
      email: 'nora@example.com',
    },
    uncertain: [],
  });
});

const PROSE = 'We talked about the weather and what to cook this weekend. '.repeat(70);
const TEXT_BY_LAYOUT = {
  'a chat message':
    'Hi! Please send the 2 mugs to Nora Quill, 418 Maple Ave, Burlington, Vermont 05401. Thanks, Bill',
  'a line without punctuation': 'Nora Quill 418 Maple Ave Burlington VT 05401',
  'a signature with a job title and a fax':
    'Best,\nNora Quill\nSales Manager\n418 Maple Ave | Burlington, VT 05401\nFax: 802-555-0100',
  'an order page': `Order #10442\nQty: 2\nShip to\n${BLOCK}\nTotal $31.00`,
  'a spreadsheet row that lost its leading zero':
    '17\tNora\tQuill\t418 Maple Ave\tBurlington\tVT\t5401',
  'CSV with a header row':
    'Zip,Last Name,First Name,Street,City,State\n05401,Quill,Nora,"418 Maple Ave",Burlington,VT',
  'a form':
    'Name: Nora Quill\nCompany: N/A\nStreet: 418 Maple Ave\nCity: Burlington\nState: VT\nZIP: 05401',
  'a vCard':
    'BEGIN:VCARD\r\nN:Quill;Nora;;;\r\nTEL;TYPE=FAX:8025550100\r\nitem1.ADR;TYPE=HOME:;;418 Maple Ave;Burl\r\n ington;VT;05401;\r\nEND:VCARD',
  'text with invisible characters':
    '\u200eNora\u00a0Quill\r\n418 Maple Ave\u200b\r\nBurlington, VT 05401',
  'a shipping section after a billing section': `Billing address\n${OTHER_BLOCK}\n\nShipping address\n${BLOCK}`,
  'a billing section that the shipping section refers to': `Billing address\n${BLOCK}\nShipping address\nSame as billing`,
  'a shipping column beside a billing column':
    'Bill To\tShip To\nAl Roth\tNora Quill\n9 Lee St\t418 Maple Ave\nOcala, FL 34471\tBurlington, VT 05401',
  'the first of two blocks': `${BLOCK}\n\n${OTHER_BLOCK}`,
  'a block that lost its line breaks': BLOCK.replaceAll('\n', ''),
  'the middle of a long letter': `${PROSE}\n\n${BLOCK}\n\n${PROSE}`,
};

for (const [layout, text] of Object.entries(TEXT_BY_LAYOUT)) {
  test(`finds the address in ${layout}`, () => assertFields(text, BLOCK_ADDRESS));
}

test('the person after "Attn" is the name', () => {
  assertFields('Lantern Books Inc.\nAttn: Nora Quill\n418 Maple Ave\nBurlington VT 05401', {
    name: 'Nora Quill',
    company: 'Lantern Books Inc.',
  });
});

test('a care-of line is the company and keeps its marker', () => {
  assertFields('Nora Quill\nc/o Sam Reed\n418 Maple Ave\nBurlington VT 05401', {
    company: 'c/o Sam Reed',
  });
});

test('the ZIP code decides whether a direction belongs to the city', () => {
  assertFields('20 elm st north haven ct 06473', { street1: '20 elm st', city: 'north haven' });
});

const STREET_BY_KIND = {
  'a highway without a house number': 'Highway 49 North',
  'a mile marker': 'Mi 7 Haines Hwy',
  'a shopping center': 'Northtown Shopping Center',
  'a numbered loop': '1400 NE Loop 410',
  'a Utah grid address': '1200 E 400 S',
  'a Wisconsin grid address': 'N165 W2123 Tartan Ct',
  'a fractional house number': '412 1/2 Elm Street',
  'a rural route and box': 'RR 2 Box 118',
};

for (const [kind, street1] of Object.entries(STREET_BY_KIND)) {
  test(`${kind} is one street line`, () => {
    assertFields(`${street1}, Ocala, FL 34471`, { street1, street2: '', city: 'Ocala' });
  });
}

test('a number after a named street is the unit', () => {
  assertFields('58 ridge road 212, ocala fl 34471', { street1: '58 ridge road', street2: '212' });
});

test('a spelled-out quadrant stays in the street', () => {
  assertFields('4201 Georgia Avenue Northwest, Washington, DC 20011', {
    street1: '4201 Georgia Avenue Northwest',
  });
});

test('a PO Box and a street are both kept', () => {
  const { street1, street2 } = parseAddress('PO Box 12, 15 Pine St, Dover DE 19901').address;
  assert.deepEqual([street1, street2].sort(), ['15 Pine St', 'PO Box 12']);
});

test('a state code after the ZIP code is not read as a country', () => {
  assertFields('15 Pine St Dover 19901 DE', { region: 'DE', country: 'US' });
});

test('a nine-digit ZIP code gets its hyphen', () => {
  assertFields('418 MAPLE AVE BURLINGTON VT 054011234', { postal_code: '05401-1234' });
});

test('a military address is domestic', () => {
  assertFields('SGT Ana Ruiz\nPSC 3 Box 4120\nAPO AE 09021', {
    street1: 'PSC 3 Box 4120',
    city: 'APO',
    region: 'AE',
    country: 'US',
  });
});

test('a Puerto Rico urbanization is the second street line', () => {
  assertFields('Luis Soto\nUrb. Los Pinos\n45 Calle Luna\nPonce, Puerto Rico 00730', {
    street2: 'Urb. Los Pinos',
    region: 'PR',
    country: 'US',
  });
});

test('a state code at the end is not read as a country', () => {
  assertFields('12 peach st erie pa', { region: 'PA', country: 'US' });
});

test('an address introduced as old is skipped', () => {
  assertFields(
    'Old address was 9 Lee St, Ocala, FL 34471. Now I’m at 418 Maple Ave, Burlington, VT 05401',
    { street1: '418 Maple Ave', city: 'Burlington' },
  );
});

// Each expectation lists street1, city, region, postal_code and country.
const FOREIGN_CASES = [
  ['77 King St W, Hamilton, Ontario l8p 1a1', '77 King St W|Hamilton|ON|L8P 1A1|CA'],
  ['14 Mill Lane\nYork\nYO31 7TF', '14 Mill Lane|York||YO31 7TF|GB'],
  ['45 George St, Parramatta NSW 2150', '45 George St|Parramatta|NSW|2150|AU'],
  ['Mühlenstraße 5\n50667 Köln\nDeutschland', 'Mühlenstraße 5|Köln||50667|DE'],
  ['5 rue Émile Zola, 45000 Orléans', '5 rue Émile Zola|Orléans||45000|FR'],
  ["Kerkstraat 8\n2511 AB 's-Gravenhage", "Kerkstraat 8|'s-Gravenhage||2511 AB|NL"],
  ['Via dei Mille 4\n50131 Firenze FI', 'Via dei Mille 4|Firenze|FI|50131|IT'],
  ['1-2-3 Ginza\nChuo-ku, Tokyo 104-0061\nJapan', '1-2-3 Ginza|Chuo-ku|Tokyo|104-0061|JP'],
];

for (const [text, expected] of FOREIGN_CASES) {
  const [street1, city, region, postalCode, country] = expected.split('|');
  test(`parses an address in ${country}`, () => {
    assertFields(text, { street1, city, region, postal_code: postalCode, country });
  });
}

const TEXTS_WITHOUT_ADDRESS = [
  '',
  ' \n\t',
  '🎉',
  'Thanks, see you at 5 on Friday!',
  'Nora Quill\n(802) 555-0134\nnora@example.com',
  '2 cups flour\n3 large eggs',
  'Your verification code is 48291',
  '9400111899223197428490',
  'https://example.com/12-main-st',
];

for (const text of TEXTS_WITHOUT_ADDRESS) {
  test(`finds no address in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseAddress(text), {
      address: { ...BLANK_ADDRESS, country: '' },
      uncertain: [],
    });
  });
}

test('a ZIP code of another state is uncertain', () => {
  assert.ok(parseAddress('418 Maple Ave, Burlington, VT 90210').uncertain.includes('postal_code'));
});

test('the street is uncertain when the text holds two addresses', () => {
  assert.ok(parseAddress(`${BLOCK}\n\n${OTHER_BLOCK}`).uncertain.includes('street1'));
});
