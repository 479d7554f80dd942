import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './render';

export async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export function scrollFeedTo(y: number) {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('feed'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}
