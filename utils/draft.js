import { addressSchema, senderSchema } from '@parcelwren/rules/address';
import { requiresCustoms } from '@parcelwren/rules/customs';
import {
  getMaxInsuranceCents,
  shipmentSchema,
  supportsSignature,
} from '@parcelwren/rules/shipment';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { buildAddressValues } from './addressForm';
import { buildCustomsValues, customsFormSchema } from './customsForm';
import { buildPackageValues, packageFormSchema } from './packageForm';

export const STEPS = ['Address', 'Package', 'Customs', 'Rates', 'Checkout'];

export const addressStepSchema = z.object({
  from: senderSchema,
  to: addressSchema,
  saveRecipient: z.boolean(),
});

/**
 * A draft holds each step's fields as typed, so nothing is lost while they are still invalid.
 *
 * @param {object} prefill Any part of an API shipment, with an optional `order_summary`.
 */
export function buildDraft(prefill) {
  return {
    id: uuid.v4(),
    isEdited: false,
    lastStep: 'Address',
    orderId: prefill.order_id ?? null,
    orderSummary: prefill.order_summary ?? null,
    prefilledRecipient: buildAddressValues(prefill.to),
    addresses: {
      from: buildAddressValues(prefill.from),
      to: buildAddressValues(prefill.to),
      saveRecipient: false,
    },
    reviewedLocations: [],
    package: buildPackageValues(prefill),
    hazmatCategory: prefill.hazmat_category ?? null,
    customs: buildCustomsValues(prefill.customs),
    options: {
      ship_date: null,
      insurance_cents: prefill.insurance_cents ?? 0,
      signature: prefill.signature ?? 'none',
      media_mail_eligible: prefill.media_mail_eligible ?? false,
    },
    service: prefill.service ?? null,
    purchaseId: null,
  };
}

/** The flow's screens in order. Customs appears once the addresses call for it. */
export function listSteps(draft) {
  const addresses = addressStepSchema.safeParse(draft.addresses).data;
  const hasCustoms = addresses && requiresCustoms(addresses);
  return STEPS.filter((step) => step !== 'Customs' || hasCustoms);
}

/** The step that holds a shipment field such as "to.postal_code". */
export function getStepOfField(fieldPath) {
  const [field] = fieldPath.split('.');
  if (field === 'from' || field === 'to') return 'Address';
  return field === 'customs' ? 'Customs' : 'Package';
}

/** Returns `{shipment}`, the body to quote, or `{incompleteStep}`, the first step to finish. */
export function parseDraft(draft) {
  const addresses = addressStepSchema.safeParse(draft.addresses).data;
  if (!addresses) return { incompleteStep: 'Address' };
  const parcel = packageFormSchema.safeParse(draft.package).data;
  if (!parcel) return { incompleteStep: 'Package' };

  const result = shipmentSchema.safeParse({
    ...addresses,
    ...parcel,
    ...draft.options,
    // The destination may have changed since these were chosen. Rates shows the values in effect.
    signature: supportsSignature(addresses.to) ? draft.options.signature : 'none',
    insurance_cents: Math.min(draft.options.insurance_cents, getMaxInsuranceCents(addresses.to)),
    hazmat_category: draft.hazmatCategory,
    customs: customsFormSchema.safeParse(draft.customs).data,
    order_id: draft.orderId,
  });
  if (result.success) return { shipment: result.data };
  return { incompleteStep: getStepOfField(result.error.issues[0].path.join('.')) };
}
