import { LOCATION_FIELDS } from '@parcelwren/rules/address';
import { pasteSchema } from '@parcelwren/rules/paste';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { AppError } from '../services/errors.js';
import { getPastedValues } from '../utils/addressForm';

async function readPastedText(readClipboard) {
  const text = await readClipboard().catch(() => {
    throw new AppError('address:clipboard_denied');
  });
  if (text.trim() === '') throw new AppError('address:clipboard_empty');
  const { error } = pasteSchema.safeParse({ text });
  if (error) throw new AppError('invalid_input', { userMessage: error.issues[0].message });
  return text;
}

/** Fills an address from the clipboard, for the user to confirm or undo. */
export function usePasteAddress({ address, getAddress, setFields }) {
  const { api, readClipboard } = useServices();

  const paste = useMutation({
    async mutationFn() {
      const reply = await api.parseAddress(await readPastedText(readClipboard));
      if (!LOCATION_FIELDS.some((field) => reply.address[field])) {
        throw new AppError('address:no_address');
      }
      const previousAddress = getAddress();
      const pastedAddress = getPastedValues(reply.address, previousAddress);
      setFields(pastedAddress);
      return { previousAddress, pastedAddress, uncertainFields: reply.uncertain };
    },
  });
  const { previousAddress, pastedAddress, uncertainFields = [] } = paste.data ?? {};

  return {
    startPaste: () => paste.mutate(),
    confirmPaste: paste.reset,
    undoPaste() {
      setFields(previousAddress);
      paste.reset();
    },
    isPending: paste.isPending,
    error: paste.error,
    awaitsConfirmation: paste.isSuccess,
    // An edited field is no longer uncertain.
    uncertainFields: uncertainFields.filter((field) => address[field] === pastedAddress[field]),
  };
}
