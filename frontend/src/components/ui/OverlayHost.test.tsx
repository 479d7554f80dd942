import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { confirm } from '../../store/slices/overlays';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

const question = { title: 'Sure?', confirmLabel: 'Yes' };

function ask() {
  let answer!: Promise<boolean>;
  act(() => void (answer = confirm(question)));
  return answer;
}

it("takes Android's back button as a no", async () => {
  render(<OverlayHost />);
  const answer = ask();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(await answer).toBe(false);
  expect(screen.queryByText('Sure?')).toBeNull();
});

it('asks from inside an open sheet, the only place from which iOS presents another modal', async () => {
  const app = (visible: boolean) => (
    <>
      <Sheet visible={visible} title="Editor" onClose={jest.fn()} />
      <OverlayHost />
    </>
  );
  render(app(false));
  screen.rerender(app(true));
  const answer = ask();

  expect(screen.getAllByText('Sure?')).toHaveLength(1);
  fireEvent.press(
    within(screen.UNSAFE_getAllByType(Modal)[0]!).getByRole('button', { name: 'Yes' }),
  );

  expect(await answer).toBe(true);
});
