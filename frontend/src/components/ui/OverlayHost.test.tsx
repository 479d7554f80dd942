import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { confirm, showMenu } from '../../store/slices/overlays';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

const question = { title: 'Sure?', confirmLabel: 'Yes' };

function ask() {
  let answer!: Promise<boolean>;
  act(() => void (answer = confirm(question)));
  return answer;
}

it("takes Android's back button and VoiceOver's escape as a no", async () => {
  render(<OverlayHost />);
  const answer = ask();

  fireEvent(
    screen.getByText('Sure?'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );

  expect(await answer).toBe(false);
  expect(screen.queryByText('Sure?')).toBeNull();
});

it('asks from inside an open sheet, with no second modal for iOS to leave up', async () => {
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
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  fireEvent.press(
    within(screen.UNSAFE_getAllByType(Modal)[0]!).getByRole('button', { name: 'Yes' }),
  );

  expect(await answer).toBe(true);
});

it('leaves no modal on iOS that would keep the sheet of a menu action from opening', () => {
  const onPress = jest.fn();
  render(<OverlayHost />);
  act(() => showMenu({ actions: [{ label: 'Report', icon: 'flag', onPress }] }));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  fireEvent.press(screen.getByRole('button', { name: 'Report' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Report')).toBeNull();
});
