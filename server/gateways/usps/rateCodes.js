/** Mail classes that are absent, such as Parcel Select and Library Mail, are not sold. */
export const SERVICES_BY_MAIL_CLASS = {
  USPS_GROUND_ADVANTAGE: 'ground_advantage',
  PRIORITY_MAIL: 'priority',
  PRIORITY_MAIL_EXPRESS: 'priority_express',
  MEDIA_MAIL: 'media_mail',
  'FIRST-CLASS_PACKAGE_INTERNATIONAL_SERVICE': 'first_class_international',
  PRIORITY_MAIL_INTERNATIONAL: 'priority_international',
  PRIORITY_MAIL_EXPRESS_INTERNATIONAL: 'priority_express_international',
};

const SOFT_PACK_INDICATORS = ['P5', 'P6', 'P7', 'P8', 'P9', 'Q6', 'Q7', 'Q8', 'Q9', 'Q0'];

/** An indicator without `packageType` applies to any packaging of the sender's own. */
export const RATE_INDICATORS = {
  SP: { pricing: 'weight' },
  PA: { pricing: 'weight' },
  DR: { pricing: 'weight' },
  OS: { pricing: 'oversized' },
  CP: { pricing: 'cubic', packageType: 'box' },
  ...Object.fromEntries(
    SOFT_PACK_INDICATORS.map((code) => [code, { pricing: 'cubic', packageType: 'envelope' }]),
  ),
  FE: { pricing: 'flat_rate', packageType: 'flat_rate_envelope' },
  E4: { pricing: 'flat_rate', packageType: 'flat_rate_envelope' },
  FA: { pricing: 'flat_rate', packageType: 'flat_rate_legal_envelope' },
  E6: { pricing: 'flat_rate', packageType: 'flat_rate_legal_envelope' },
  FP: { pricing: 'flat_rate', packageType: 'flat_rate_padded_envelope' },
  FS: { pricing: 'flat_rate', packageType: 'flat_rate_small_box' },
  FB: { pricing: 'flat_rate', packageType: 'flat_rate_medium_box' },
  PL: { pricing: 'flat_rate', packageType: 'flat_rate_large_box' },
  PM: { pricing: 'flat_rate', packageType: 'flat_rate_large_box', isMilitaryOnly: true },
};

/** Maps a rate's processing category to the label APIs' shorter list. Others cannot be bought. */
export const LABEL_PROCESSING_CATEGORIES = {
  LETTERS: 'LETTERS',
  FLATS: 'FLATS',
  MACHINABLE: 'MACHINABLE',
  SOFT_PACK_MACHINABLE: 'MACHINABLE',
  NONSTANDARD: 'NONSTANDARD',
  IRREGULAR: 'NONSTANDARD',
  NON_MACHINABLE: 'NONSTANDARD',
  SOFT_PACK_NON_MACHINABLE: 'NONSTANDARD',
};

/** The other types price mail that the sender transports to a facility near the destination. */
export const ORIGIN_ENTRY_FACILITY_TYPES = ['NONE', 'INTERNATIONAL_SERVICE_CENTER'];

/** USPS identifies a fee only by its name. */
export const FEE_NAME_PATTERNS = {
  length: /length/i,
  volume: /volume|cubic/i,
  shape: /characteristic/i,
};
