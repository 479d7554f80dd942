import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room to leave for the home bar: none while the keyboard covers it. */
export function useHomeBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [isCovered, setCovered] = useState(false);
  useEffect(() => {
    // Android only tells afterwards.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setCovered(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setCovered(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isCovered ? 0 : bottom;
}
