import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    // Android only tells afterwards.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/** The room to leave for the home bar: none while the keyboard covers it. */
export function useHomeBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardOpen() ? 0 : bottom;
}
