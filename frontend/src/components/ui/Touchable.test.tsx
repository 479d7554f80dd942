import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

let now = 0;
let pressed: string[];

function tap(name: string, afterMs: number, pageY = 100) {
  now += afterMs;
  const nativeEvent = { timestamp: now, changedTouches: [{ pageX: 100, pageY }] };
  fireEvent(screen.getByLabelText(name), 'touchStart', { nativeEvent });
  fireEvent.press(screen.getByLabelText(name));
}

beforeEach(() => {
  pressed = [];
  render(
    <>
      {['Accept Ana', 'Accept Ben', 'More', 'Fewer'].map((name) => (
        <Touchable
          key={name}
          label={name}
          repeatable={!name.startsWith('Accept')}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
});

it.each(['Accept Ana', 'Accept Ben', 'More'])('gives %s nothing of a double tap', (second) => {
  tap('Accept Ana', 1000);
  tap(second, 200, 110);
  expect(pressed).toEqual(['Accept Ana']);
});

it('takes a later tap on the same spot, and a quick one elsewhere', () => {
  tap('Accept Ana', 1000);
  tap('Accept Ben', 600);
  tap('More', 100, 150);
  expect(pressed).toEqual(['Accept Ana', 'Accept Ben', 'More']);
});

it('repeats only the control that asks for it', () => {
  tap('More', 1000);
  tap('More', 100);
  tap('Fewer', 100);
  expect(pressed).toEqual(['More', 'More']);
});

it('takes a press by screen reader straight after a tap', () => {
  tap('Accept Ana', 1000);
  fireEvent.press(screen.getByLabelText('Accept Ben'));
  expect(pressed).toEqual(['Accept Ana', 'Accept Ben']);
});
