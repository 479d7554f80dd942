import { PHOTO_MAX_SIDE_PX } from '@nightlife/contract/limits';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { LensProps } from './lens-props';

const stop = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

// expo-camera's web view asks for no resolution, which means 640 × 480, reports ready before it can
// capture, and leaves the camera on when it is closed while starting.
export function Lens({ ref, facing, flash, onReady, onUnavailable }: LensProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    let isMounted = true;
    const opening = navigator.mediaDevices.getUserMedia({
      video: {
        facingMode: facing === 'front' ? 'user' : 'environment',
        width: PHOTO_MAX_SIDE_PX,
        height: PHOTO_MAX_SIDE_PX * 0.75,
      },
    });
    opening.then(
      (stream) => {
        if (!isMounted || !video.current) return;
        video.current.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      () => isMounted && reportUnavailable(),
    );
    return () => {
      isMounted = false;
      opening.then(stop, () => undefined);
    };
  }, [facing]);

  // A browser has no flash, only a torch that stays on, and only on some phones.
  useEffect(() => {
    if (!track || !('torch' in track.getCapabilities())) return;
    const torch = { torch: flash } as MediaTrackConstraintSet;
    track.applyConstraints({ advanced: [torch] }).catch(console.warn);
  }, [track, flash]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current) throw new Error('The camera closed before it took the picture.');
      const canvas = document.createElement('canvas');
      canvas.width = video.current.videoWidth;
      canvas.height = video.current.videoHeight;
      canvas.getContext('2d')?.drawImage(video.current, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.95);
    },
  }));

  // A laptop's camera faces its user and does not say so.
  const isMirrored = track?.getSettings().facingMode !== 'environment';
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: isMirrored ? '-1 1' : undefined,
      }}
    />
  );
}
