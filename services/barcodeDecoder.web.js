import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => decoderUrl };

/** Points expo-camera's web decoder at our copy of its WebAssembly; its default is a CDN. */
export async function loadBarcodeDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OVERRIDES });
}
