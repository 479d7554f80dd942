import { useEffect, useState } from 'react';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import type { DecoderState } from './use-qr-decoder';

// One object, so that the decoder keeps its compiled module between visits.
const overrides = { locateFile: (): string => wasmUrl };

/** expo-camera would fetch its decoder from a CDN. This has it use our own copy. */
export function useQrDecoder(): DecoderState {
  const [state, setState] = useState<DecoderState>('loading');
  useEffect(() => {
    import('barcode-detector')
      .then(({ prepareZXingModule }) => prepareZXingModule({ overrides, fireImmediately: true }))
      .then(
        () => setState('ready'),
        () => setState('failed'),
      );
  }, []);
  return state;
}
