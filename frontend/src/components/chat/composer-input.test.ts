import { composerInputProps } from './composer-input.web';

it.each([
  [{ keyCode: 13 }, 1],
  [{ keyCode: 13, shiftKey: true }, 0],
  [{ keyCode: 13, isComposing: true }, 0],
  [{ keyCode: 229 }, 0],
])('in a browser, Enter with %j sends %i messages', (event, count) => {
  Object.assign(globalThis, { matchMedia: () => ({ matches: false }) });
  const send = jest.fn();
  const nativeEvent = { key: 'Enter', ...event };

  composerInputProps(send).onKeyPress!({ nativeEvent, preventDefault() {} } as never);

  expect(send).toHaveBeenCalledTimes(count);
});
