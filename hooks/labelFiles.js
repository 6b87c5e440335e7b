import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/services';
import { useSession } from '../contexts/session';
import { AppError } from '../services/errors';
import { createLabelFiles } from '../services/labelFiles';

export function useLabelFiles() {
  const services = useServices();
  const { userId } = useSession();
  return useMemo(() => createLabelFiles(services, userId), [services, userId]);
}

/** A query for `{uri}` of the label's QR code or preview, which reads the cache while offline. */
export function useLabelImage(label) {
  const labelFiles = useLabelFiles();
  return useQuery({
    queryKey: ['labelImage', label.id],
    queryFn: ({ signal }) => labelFiles.getImage(label, signal),
    networkMode: 'offlineFirst',
    // The URI stops working when the file is evicted.
    gcTime: 0,
  });
}

/** A mutation that takes 'print' or 'share' and opens that system sheet with the labels' PDF. */
export function usePdfAction(labelIds, paper) {
  const { printing } = useServices();
  const labelFiles = useLabelFiles();

  async function getPdf() {
    try {
      return labelIds.length === 1
        ? await labelFiles.getPdf(labelIds[0], paper)
        : await labelFiles.getMergedPdf(labelIds, paper);
    } catch (error) {
      throw error.code === 'unreachable' ? new AppError('labels:pdfNotCached') : error;
    }
  }

  return useMutation({
    async mutationFn(action) {
      const file = await getPdf();
      await (action === 'print' ? printing.printPdf(file) : printing.sharePdf(file));
    },
  });
}
