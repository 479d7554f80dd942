import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to a step that is no screen of its own. Null leaves it alone. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
