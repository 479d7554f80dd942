import type { Ref } from 'react';

export interface LensHandle {
  /** Gives the URI of a full-size picture. */
  capture(): Promise<string>;
}

export interface LensProps {
  ref: Ref<LensHandle>;
  facing: 'back' | 'front';
  flash: boolean;
  onReady: () => void;
  onUnavailable: () => void;
}
