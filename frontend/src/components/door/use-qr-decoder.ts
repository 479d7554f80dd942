export type DecoderState = 'loading' | 'ready' | 'failed';

/** Phones decode natively. */
export function useQrDecoder(): DecoderState {
  return 'ready';
}
