import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

// One object for every call: the library starts over when the overrides differ. Its default address is a CDN.
const overrides = { locateFile: (): string => Asset.fromModule(wasm).uri };

/** Fetches the decoder from our own server, once. False when it cannot be had; a later call tries again. */
export async function loadQrDecoder(): Promise<boolean> {
  const decoder = await import('barcode-detector').catch(() => null);
  if (!decoder) return false;
  try {
    await decoder.prepareZXingModule({ overrides, fireImmediately: true });
    return true;
  } catch {
    decoder.purgeZXingModule();
    return false;
  }
}
