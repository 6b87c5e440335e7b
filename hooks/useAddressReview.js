import { useState } from 'react';
import { useServices } from '../contexts/services';

function requiresReview({ outcome, corrected_address }) {
  return Boolean(corrected_address) || !['deliverable', 'unchecked'].includes(outcome);
}

/** Runs the carrier's address check and asks the user about its findings in AddressReviewSheet. */
export function useAddressReview() {
  const { api } = useServices();
  const [prompt, setPrompt] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  /**
   * Resolves with the address to use, or with null when the user wants to edit it.
   *
   * @param {'from' | 'to'} role
   */
  async function reviewAddress(address, role) {
    const check = await api.checkAddress(address).catch((error) => ({ outcome: 'failed', error }));
    if (!requiresReview(check)) return address;
    const chosenAddress = await new Promise((resolve) => {
      setPrompt({ role, address, check, chooseAddress: resolve });
      setIsOpen(true);
    });
    // iOS cannot present the next sheet until this one is gone.
    await new Promise((resolve) => {
      setPrompt((current) => ({ ...current, onHidden: resolve }));
      setIsOpen(false);
    });
    return chosenAddress;
  }

  return { reviewAddress, prompt, isOpen };
}
