import { z } from 'zod';
import { createOptionalField } from './fields.js';

const MAX_RATE_ID_LENGTH = 64;

/** The user's plan limits the length of `rate_ids`. */
export const purchaseSchema = z.object({
  rate_ids: z
    .array(z.string('Choose a rate.').max(MAX_RATE_ID_LENGTH, 'Choose a rate.'), 'Choose a rate.')
    .min(1, 'Choose a rate.'),
  label_format: createOptionalField(
    z.enum(['pdf', 'qr'], 'Choose a printed label or a QR code.'),
    'pdf',
  ),
});

/** A Label Broker QR code is for domestic parcels with no customs form and no hazardous goods. */
export function supportsQrCode({ international, customs, hazmat_category }) {
  return !international && !customs && !hazmat_category;
}
