import { z } from 'zod';

const MAX_RATE_ID_LENGTH = 64;
// Above every plan's batch size, so that an oversized batch gets the plan's own message.
const MAX_RATE_COUNT = 1000;

export const purchaseSchema = z.object({
  rate_ids: z
    .array(z.string('Choose a rate.').max(MAX_RATE_ID_LENGTH, 'Choose a rate.'), 'Choose a rate.')
    .min(1, 'Choose a rate.')
    .max(MAX_RATE_COUNT, 'That is too many labels for one purchase.'),
  label_format: z.enum(['pdf', 'qr'], 'Choose a printed label or a QR code.').default('pdf'),
});

/** A Label Broker QR code is for domestic parcels with no customs form and no hazardous goods. */
export function supportsQrCode({ international, customs, hazmat_category }) {
  return !international && !customs && !hazmat_category;
}
