import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createPdfCache } from '../../../services/pdfCache';
import { createPrinting } from '../../../services/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Runs on the in-memory file system that expo-file-system publishes for jest-expo.
describe('PDF cache', () => {
  const key = { userId: 'user-1', labelId: 'label-1', fileName: 'label.pdf' };
  const bytes = new Uint8Array([37, 80, 68, 70]);
  const pdfCache = createPdfCache();

  afterEach(() => pdfCache.clear(key.userId));

  test('a saved file is found after a restart', async () => {
    await pdfCache.saveFile(key, bytes);
    const uri = await createPdfCache().findUri(key);
    expect(await new File(uri).bytes()).toEqual(bytes);
  });

  test('saving again replaces the file', async () => {
    await pdfCache.saveFile(key, new Uint8Array([1, 2, 3, 4, 5]));
    const uri = await pdfCache.saveFile(key, bytes);
    expect(await new File(uri).bytes()).toEqual(bytes);
  });

  test('another user does not find the file', async () => {
    await pdfCache.saveFile(key, bytes);
    expect(await pdfCache.findUri({ ...key, userId: 'user-2' })).toBeNull();
  });

  test('retainLabels deletes only the files of other labels', async () => {
    const evictedKey = { ...key, labelId: 'label-2' };
    await pdfCache.saveFile(key, bytes);
    await pdfCache.saveFile(evictedKey, bytes);
    await pdfCache.retainLabels(key.userId, [key.labelId]);
    expect(await pdfCache.findUri(key)).not.toBeNull();
    expect(await pdfCache.findUri(evictedKey)).toBeNull();
  });

  test('clear deletes the files of the user', async () => {
    await pdfCache.saveFile(key, bytes);
    await pdfCache.clear(key.userId);
    expect(await pdfCache.findUri(key)).toBeNull();
  });
});

describe('printing', () => {
  const file = { uri: 'file:///labels/label.pdf', fileName: 'label.pdf' };
  const printing = createPrinting();

  test('the print sheet receives the file URI', async () => {
    await printing.printPdf(file);
    expect(Print.printAsync).toHaveBeenLastCalledWith({ uri: file.uri });
  });

  test('closing the print sheet is not an error', async () => {
    Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printing.printPdf(file)).resolves.toBeUndefined();
  });

  test('a failed print job rejects', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    Print.printAsync.mockRejectedValueOnce(error);
    await expect(printing.printPdf(file)).rejects.toBe(error);
  });

  test('the share sheet receives the PDF type of both platforms', async () => {
    await printing.sharePdf(file);
    expect(Sharing.shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});
