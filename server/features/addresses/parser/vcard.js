const PROPERTY_PATTERN =
  /^(?:\w{1,20}\.)?(?<name>[a-z]{1,20})(?<parameters>;[^:]{0,300})?:(?<value>.*)$/i;

function parseProperties(text) {
  const unfoldedLines = text.replace(/\n[ \t]/g, '').split('\n');
  return unfoldedLines
    .map((line) => PROPERTY_PATTERN.exec(line)?.groups)
    .filter((property) => property && !/fax/i.test(property.parameters ?? ''));
}

function getComponents(properties, name) {
  const value = properties.find((property) => property.name.toUpperCase() === name)?.value ?? '';
  return value
    .split(/(?<!\\);/)
    .map((component) => component.replace(/\\n/gi, ', ').replace(/\\(.)/g, '$1'));
}

/** Rewrites a vCard (RFC 6350) as "Caption: value" lines. Returns undefined for any other text. */
export function convertVcard(text) {
  if (!/BEGIN:VCARD/i.test(text)) return undefined;
  const properties = parseProperties(text);
  const [familyName, givenName = ''] = getComponents(properties, 'N');
  const [postOfficeBox, unit, street, city, region, postalCode, country] = getComponents(
    properties,
    'ADR',
  );
  const valuesByCaption = {
    Name: getComponents(properties, 'FN')[0] || `${givenName} ${familyName}`.trim(),
    Company: getComponents(properties, 'ORG')[0],
    Address: street || postOfficeBox,
    'Address 2': unit,
    City: city,
    State: region,
    Zip: postalCode,
    Country: country,
    Phone: getComponents(properties, 'TEL')[0].replace(/^tel:/i, ''),
    Email: getComponents(properties, 'EMAIL')[0],
  };
  return Object.entries(valuesByCaption)
    .filter(([, value]) => value)
    .map(([caption, value]) => `${caption}: ${value}`)
    .join('\n');
}
