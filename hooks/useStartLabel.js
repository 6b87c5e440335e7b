import { useNavigation } from '@react-navigation/native';
import { openDraft, useDraftsStore } from '../stores/drafts';
import { buildDraft, listSteps, parseDraft } from '../utils/draft';
import { useUser } from './account';

function findOrderDraft(orderId) {
  return useDraftsStore
    .getState()
    .drafts.find((draft) => draft.isEdited && draft.orderId === orderId);
}

/** The ways into the label flow. */
export function useStartLabel() {
  const navigation = useNavigation();
  const returnAddress = useUser().default_from_address;

  /** Stacks every step up to `lastStep`, so that Back walks through them. */
  function openSteps(draft, lastStep, { replace = false } = {}) {
    openDraft(draft);
    const stack = navigation.getParent() ?? navigation;
    const { routes } = stack.getState();
    const steps = listSteps(draft);
    const newRoutes = [
      ...(replace ? routes.slice(0, -1) : routes),
      ...steps.slice(0, steps.indexOf(lastStep) + 1).map((name) => ({ name })),
    ];
    stack.reset({ index: newRoutes.length - 1, routes: newRoutes });
  }

  return {
    /** @param {object} [prefill] See `buildDraft`. */
    startLabel(prefill = {}, options = {}) {
      const orderDraft = prefill.order_id && findOrderDraft(prefill.order_id);
      openSteps(orderDraft || buildDraft({ from: returnAddress, ...prefill }), 'Address', options);
    },

    shipAgain({ shipment, service }) {
      const from = returnAddress ?? shipment.from;
      const draft = buildDraft({ ...shipment, from, service, order_id: null });
      openSteps(draft, parseDraft(draft).incompleteStep ?? 'Checkout');
    },

    resumeDraft(draft) {
      openSteps(draft, draft.lastStep);
    },
  };
}
