import { useQuery } from '@tanstack/react-query';
import { loadBarcodeDecoder } from '../services/barcodeDecoder';

/** A query that has data once the camera can decode barcodes. */
export function useBarcodeDecoder() {
  return useQuery({
    queryKey: ['barcodeDecoder'],
    async queryFn() {
      await loadBarcodeDecoder();
      return true;
    },
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
}
