import { randomUUID } from 'node:crypto';
import { addressSchema, getAddressKey } from '@parcelwren/rules/address';
import uniqBy from 'lodash/uniqBy.js';
import { parseInput } from './errors.js';

export function createFakeAddressCalls({ getAccount }) {
  return {
    checkAddress: (input) => ({
      outcome: parseInput(addressSchema, input).country === 'US' ? 'deliverable' : 'unchecked',
      corrected_address: null,
      changed_fields: [],
    }),
    suggestAddresses: () => ({ suggestions: [] }),
    findPostalCodes: () => ({ places: [] }),
    listRecipients: () => ({ recipients: getAccount().recipients }),

    listRecentRecipients() {
      const addresses = getAccount().labels.map((label) => label.shipment.to);
      return { recipients: uniqBy(addresses, getAddressKey) };
    },

    createRecipient(input) {
      const recipient = { id: randomUUID(), verified: false, ...parseInput(addressSchema, input) };
      getAccount().recipients.push(recipient);
      return { recipient };
    },
  };
}
