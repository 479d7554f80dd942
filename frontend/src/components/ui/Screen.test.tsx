import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { settle } from '../../../test/render';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { ToastView } from './ToastView';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const hostOf = (type: any) => screen.UNSAFE_getByType(type).findByType('View' as any);

function layOut(element: any, height: number) {
  const layout = { x: 0, y: 0, width: 390, height };
  fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout } });
}

async function show(element: ReactElement) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
  layOut(hostOf(KeyboardAvoidingView), 844);
  await settle();
}

async function keyboard(change: 'Show' | 'Hide') {
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    const endCoordinates = { screenY: 500, height: 344 };
    act(() => DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates }));
  }
  await settle();
}

afterEach(() => keyboard('Hide'));

it('clears the status bar and the home bar, and rests its footer on an open keyboard', async () => {
  await show(<Screen footer={<Footer>{null}</Footer>} />);
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingTop: 47, paddingBottom: 0 });
  expect(hostOf(Footer)).toHaveStyle({ paddingBottom: 34 });

  await keyboard('Show');
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingBottom: 344 });
  expect(hostOf(Footer)).toHaveStyle({ paddingBottom: 12 });

  await keyboard('Hide');
  expect(hostOf(Footer)).toHaveStyle({ paddingBottom: 34 });
});

it('opens a sheet clear of the keyboard, and lifts it when one is typed in', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await show(<Sheet visible title="Report" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(1);

  await keyboard('Show');
  expect(hostOf(KeyboardAvoidingView)).toHaveStyle({ paddingBottom: 344 });
});

it('shows a toast above an open keyboard', async () => {
  await keyboard('Show');
  render(<ToastView toast={{ message: 'Not sent' }} />);

  expect(StyleSheet.flatten(hostOf(ToastView).props.style).bottom).toBeGreaterThan(344);
});

it.each([
  ['a field that the keyboard would cover', 600, [[{ y: 312 }]]],
  ['no field that is in view', 100, []],
])('scrolls to %s', async (_, y, scrolls) => {
  const field = { measureLayout: (_content: View, report: any) => report(0, y, 350, 80) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as any);
  await show(<Screen scroll />);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  // Jest's scroll view has no inner view of its own.
  scroll.props.innerViewRef.current = {};

  layOut(scroll, 400);
  await keyboard('Show');

  expect(scroll.instance.scrollTo.mock.calls).toEqual(scrolls);
});
