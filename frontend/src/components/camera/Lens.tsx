import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LensProps } from './lens-props';

/** The live picture. The camera runs for as long as this is mounted. */
export function Lens({ ref, facing, flash, onReady, onUnavailable }: LensProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capture() {
      const picture = await camera.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error('The camera closed before it took the picture.');
      return picture.uri;
    },
  }));
  // A front camera has no lamp, so the screen lights the picture.
  const lamp = facing === 'front' ? 'screen' : 'on';
  return (
    <CameraView
      ref={camera}
      facing={facing}
      flash={flash ? lamp : 'off'}
      onCameraReady={onReady}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
