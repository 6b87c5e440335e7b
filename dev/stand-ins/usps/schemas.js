import { z } from 'zod';

// Request formats, with USPS's limits. Objects are strict, so a misspelled property is refused.

function createTextSchema(maxLength) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .regex(/^[ -~]*$/, 'must be printable ASCII');
}

const zipCode = z.string().regex(/^\d{5}$/);
const twoLetterCode = z.string().regex(/^[A-Z]{2}$/);
const positiveNumber = z.number().positive();
const extraServices = z.array(z.int()).max(5).default([]);

const parcelShape = {
  weight: positiveNumber,
  length: positiveNumber,
  width: positiveNumber,
  height: positiveNumber,
  mailingDate: z.iso.date(),
  extraServices,
};

export const addressQuerySchema = z.strictObject({
  streetAddress: z.string().min(1),
  secondaryAddress: z.string().optional(),
  city: z.string().optional(),
  state: twoLetterCode,
  ZIPCode: zipCode.optional(),
});

function createOptionsSchema(mailClass, destinationShape) {
  return z.strictObject({
    originZIPCode: zipCode,
    ...destinationShape,
    pricingOptions: z.array(z.strictObject({ priceType: z.enum(['COMMERCIAL', 'RETAIL']) })).min(1),
    packageDescription: z.strictObject({
      ...parcelShape,
      mailClass: z.literal(mailClass),
      packageValue: positiveNumber.optional(),
    }),
  });
}

export const domesticOptionsSchema = createOptionsSchema('ALL_OUTBOUND', {
  destinationZIPCode: zipCode,
  destinationEntryFacilityType: z.literal('NONE'),
});

export const internationalOptionsSchema = createOptionsSchema('ALL', {
  destinationCountryCode: twoLetterCode,
  foreignPostalCode: createTextSchema(11).optional(),
});

const labelAddress = z.strictObject({
  firstName: createTextSchema(50).optional(),
  lastName: createTextSchema(50).optional(),
  firm: createTextSchema(50).optional(),
  streetAddress: createTextSchema(50),
  secondaryAddress: createTextSchema(50).optional(),
  city: createTextSchema(28),
  phone: z
    .string()
    .regex(/^\+?[1-9]\d{7,14}$|^\d{6,15}$/)
    .optional(),
});

const domesticAddress = labelAddress.extend({
  state: twoLetterCode,
  ZIPCode: zipCode,
  ZIPPlus4: z
    .string()
    .regex(/^\d{4}$/)
    .optional(),
  email: createTextSchema(50)
    .regex(/^[\w+&*.-]+@[a-z\d.-]+\.[a-z]{2,}$/i)
    .optional(),
  ignoreBadAddress: z.boolean().optional(),
});

const internationalAddress = labelAddress.extend({
  province: createTextSchema(40).optional(),
  postalCode: createTextSchema(11).optional(),
  country: createTextSchema(100),
  countryISOAlpha2Code: twoLetterCode,
});

const customsItem = z.strictObject({
  itemDescription: createTextSchema(30),
  itemQuantity: z.int().min(1).max(9999),
  itemTotalValue: z.number().min(0.01).max(999_999.99),
  itemTotalWeight: positiveNumber,
  weightUOM: z.literal('lb'),
  HSTariffNumber: z.string().min(6).max(14),
  countryofOrigin: twoLetterCode,
});

const customsForm = z.strictObject({
  customsContentType: z.enum([
    'MERCHANDISE',
    'GIFT',
    'DOCUMENT',
    'COMMERCIAL_SAMPLE',
    'RETURNED_GOODS',
  ]),
  AESITN: createTextSchema(35),
  contents: z.array(customsItem).min(1).max(30),
});

const packageOptions = z.strictObject({
  packageValue: positiveNumber.optional(),
  nonDeliveryOption: z.enum(['RETURN', 'ABANDON']).optional(),
});

const labelPackage = z.strictObject({
  ...parcelShape,
  mailClass: z.string(),
  rateIndicator: z.string().length(2),
  processingCategory: z.enum(['LETTERS', 'FLATS', 'MACHINABLE', 'NONSTANDARD']),
  destinationEntryFacilityType: z.literal('NONE'),
  packageOptions: packageOptions.default({}),
});

const senderAddress = domesticAddress.extend({ platformUserId: createTextSchema(30).optional() });

export const domesticLabelSchema = z.strictObject({
  toAddress: domesticAddress,
  fromAddress: domesticAddress,
  senderAddress: senderAddress.optional(),
  imageInfo: z.strictObject({
    imageType: z.enum(['PDF', 'LABEL_BROKER']),
    labelType: z.literal('4X6LABEL'),
    receiptOption: z.literal('NONE'),
    includeLabelBrokerPDF: z.boolean().optional(),
  }),
  packageDescription: labelPackage.extend({
    packageOptions: packageOptions
      .extend({ contentType: z.literal('HAZMAT').optional() })
      .default({}),
    physicalSignatureRequired: z.boolean().optional(),
    shipperVisibilityMethod: z.literal('SENDER_INFORMATION'),
  }),
  customsForm: customsForm.optional(),
});

export const internationalLabelSchema = z.strictObject({
  toAddress: internationalAddress,
  fromAddress: domesticAddress,
  senderAddress: senderAddress.optional(),
  imageInfo: z.strictObject({ imageType: z.literal('PDF'), labelType: z.literal('4X6LABEL') }),
  packageDescription: labelPackage,
  customsForm,
});

export const idempotencyKeySchema = z.guid();

const trackingNumber = z.string().regex(/^[A-Z\d]{4,34}$/i);

export const trackingSchema = z.array(z.strictObject({ trackingNumber })).min(1).max(35);

export const subscriptionSchema = z.strictObject({
  listenerURL: z.url(),
  secret: z.string().length(32),
  adminNotification: z.array(z.strictObject({ email: z.email() })).min(1),
  filterProperties: z.strictObject({
    trackingNumber,
    trackingEventTypes: z.array(z.literal('ALL_UPDATES')),
  }),
});
