import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useConnection } from '../../store/slices/connection';
import { Photo } from './Photo';

const image = () => screen.UNSAFE_getByType(Image).instance;

function reconnect() {
  act(() => useConnection.setState({ status: 'offline' }));
  act(() => useConnection.setState({ status: 'live' }));
}

it('loads again on reconnecting only if it had failed', () => {
  render(<Photo uri="https://night.example/photo" />);
  const first = image();
  reconnect();
  expect(image() === first).toBe(true);

  act(() => first.props.onError({ error: 'offline' }));
  reconnect();
  expect(image() === first).toBe(false);
});
