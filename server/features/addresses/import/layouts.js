/**
 * @typedef {object} AddressRecord One source row, as written. A property may be empty or absent.
 * @property {string} number
 * @property {string} street
 * @property {string} unit
 * @property {string[]} cities The postal city or municipalities, the best name first.
 * @property {string} region
 * @property {string} postalCode
 * @property {string | number} latitude
 * @property {string | number} longitude
 */

// prettier-ignore
const NAD_STREET_COLUMNS = [
  'St_PreMod', 'St_PreDir', 'St_PreTyp', 'St_PreSep', 'St_Name', 'St_PosTyp', 'St_PosDir', 'St_PosMod',
];

// `readRecord` takes a function that returns a column's trimmed text, or '' for an absent column.
export const OPEN_ADDRESSES_LAYOUT = {
  name: 'OpenAddresses',
  requiredColumns: ['NUMBER', 'STREET', 'CITY', 'REGION', 'POSTCODE'],
  readRecord: (getValue) => ({
    number: getValue('NUMBER'),
    street: getValue('STREET'),
    unit: getValue('UNIT'),
    cities: [getValue('CITY')],
    region: getValue('REGION'),
    postalCode: getValue('POSTCODE'),
    latitude: getValue('LAT'),
    longitude: getValue('LON'),
  }),
};

const NAD_LAYOUT = {
  name: 'National Address Database',
  requiredColumns: ['AddNo_Full', 'StNam_Full', 'Inc_Muni', 'Post_City', 'State', 'Zip_Code'],
  readRecord: (getValue) => ({
    number:
      getValue('AddNo_Full') || ['AddNum_Pre', 'Add_Number', 'AddNum_Suf'].map(getValue).join(' '),
    street: getValue('StNam_Full') || NAD_STREET_COLUMNS.map(getValue).join(' '),
    unit: getValue('Unit'),
    cities: ['Post_City', 'Inc_Muni', 'Uninc_Comm'].map(getValue),
    region: getValue('State'),
    postalCode: getValue('Zip_Code'),
    latitude: getValue('Latitude'),
    longitude: getValue('Longitude'),
  }),
};

const LAYOUTS = [OPEN_ADDRESSES_LAYOUT, NAD_LAYOUT];

/** Equal for "Zip_Code", "ZIP CODE" and "zipcode". */
export function getColumnKey(columnName) {
  return columnName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function listMissingColumns(layout, columnNames) {
  const columnKeys = columnNames.map(getColumnKey);
  return layout.requiredColumns.filter((name) => !columnKeys.includes(getColumnKey(name)));
}

export function findLayout(columnNames) {
  return LAYOUTS.find((layout) => listMissingColumns(layout, columnNames).length === 0);
}

export function countMissingColumns(columnNames) {
  return Math.min(...LAYOUTS.map((layout) => listMissingColumns(layout, columnNames).length));
}

export class UnknownLayoutError extends Error {
  name = 'UnknownLayoutError';

  constructor(columnNames) {
    const problems = LAYOUTS.map(
      (layout) => `${layout.name}: ${listMissingColumns(layout, columnNames).join(', ')}`,
    );
    super(['Unknown layout. Missing columns for each supported layout:', ...problems].join('\n  '));
  }
}
