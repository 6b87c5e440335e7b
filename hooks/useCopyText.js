import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/services';

const CONFIRMATION_DURATION_MS = 2500;

/** `status` is a mutation status, which returns from 'success' to 'idle' after a short time. */
export function useCopyText() {
  const { writeClipboard } = useServices();
  const { mutate, reset, status } = useMutation({ mutationFn: (text) => writeClipboard(text) });

  useEffect(() => {
    if (status !== 'success') return undefined;
    const timer = setTimeout(reset, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status, reset]);

  return { copyText: mutate, status };
}
