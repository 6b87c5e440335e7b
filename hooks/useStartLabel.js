import { useNavigation } from '@react-navigation/native';
import find from 'lodash/find';
import { openDraft, useDraftsStore } from '../stores/drafts';
import { buildDraft, listSteps, parseDraft, STEPS } from '../utils/draft';
import { useUser } from './account';

// Shipping such a label again replaces it, so the new label belongs to the same order.
const REPLACEABLE_STATUSES = ['failed', 'refund_requested', 'refunded'];

/** The unfinished draft of the same order, unless the buyer's address has changed since. */
function findOrderDraft({ orderId, prefilledRecipient }) {
  if (!orderId) return undefined;
  return find(useDraftsStore.getState().drafts, { isEdited: true, orderId, prefilledRecipient });
}

/** The entry points of the label flow. */
export function useStartLabel() {
  const navigation = useNavigation();
  const returnAddress = useUser().default_from_address;

  /** Stacks every step up to `lastStep`, so that Back returns to each of them. */
  function openSteps(draft, lastStep, { replace = false } = {}) {
    openDraft(draft);
    const stack = navigation.getParent() ?? navigation;
    const { routes } = stack.getState();
    const steps = listSteps(draft);
    const newRoutes = [
      // Every step edits the current draft, so the routes of an earlier draft are removed.
      ...(replace ? routes.slice(0, -1) : routes).filter(({ name }) => !STEPS.includes(name)),
      ...steps.slice(0, steps.indexOf(lastStep) + 1).map((name) => ({ name })),
    ];
    stack.reset({ index: newRoutes.length - 1, routes: newRoutes });
  }

  return {
    /** @param {object} [prefill] See `buildDraft`. */
    startLabel(prefill = {}, options = {}) {
      const draft = buildDraft({ from: returnAddress, ...prefill });
      openSteps(findOrderDraft(draft) ?? draft, 'Address', options);
    },

    shipAgain({ shipment, service, status }) {
      const from = returnAddress ?? shipment.from;
      const orderId = REPLACEABLE_STATUSES.includes(status) ? shipment.order_id : null;
      const draft = buildDraft({ ...shipment, from, service, order_id: orderId });
      openSteps(draft, parseDraft(draft).incompleteStep ?? 'Checkout');
    },

    resumeDraft(draft) {
      // The order may have been canceled or readdressed meanwhile.
      if (draft.orderId) navigation.navigate('Order', { id: draft.orderId });
      else openSteps(draft, draft.lastStep);
    },
  };
}
