import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import truncate from 'lodash/truncate.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { MAX_DESCRIPTION_LENGTH } from './customs.js';
import { packageSchema } from './packages.js';
import { PLANS } from './plans.js';
import { SERVICES } from './services.js';
import { normalizeWhitespace, transliterateText } from './text.js';

export const ORDER_STATUSES = ['awaiting', 'shipped'];
const MAX_BATCH_SIZE = PLANS.plus.maxBatchSize;

/**
 * The body of POST /v1/orders/quotes. A row without `package` uses the remembered one. A row
 * without `service` gets the one that the buyer chose, or else the cheapest.
 */
export const batchQuoteSchema = z.object({
  rows: z
    .array(
      z.object({
        order_id: z.guid().toLowerCase(),
        package: packageSchema.optional(),
        service: z.enum(Object.keys(SERVICES)).optional(),
      }),
    )
    .min(1, 'Select at least one order.')
    .max(MAX_BATCH_SIZE, `A batch holds up to ${MAX_BATCH_SIZE} orders.`)
    .refine((rows) => uniqBy(rows, 'order_id').length === rows.length, 'Select each order once.'),
});

/** The commercial price per service, and the plan discount on all `rates` together. */
export function summarizeBatchCosts(rates) {
  return {
    services: Object.entries(groupBy(rates, 'service')).map(([service, serviceRates]) => ({
      service,
      labelCount: serviceRates.length,
      listAmountCents: sumBy(serviceRates, 'list_amount_cents'),
    })),
    discountCents: sumBy(rates, 'discount_cents'),
  };
}

/** Cuts a listing's title to the length and characters that USPS accepts on a customs form. */
export function buildCustomsDescription(title) {
  const printableTitle = normalizeWhitespace(transliterateText(title).replace(/[^ -~]/g, ''));
  return truncate(printableTitle, {
    length: MAX_DESCRIPTION_LENGTH,
    separator: /,? /,
    omission: '',
  });
}

/**
 * What the seller has to correct on eBay by hand: a refunded label's number that it still shows,
 * or a number that it refused.
 *
 * @returns {'stale' | 'refused' | null}
 */
export function findTrackingProblem({ stale_tracking_numbers, tracking_upload_status }) {
  if (stale_tracking_numbers.length > 0) return 'stale';
  return tracking_upload_status === 'failed' ? 'refused' : null;
}
