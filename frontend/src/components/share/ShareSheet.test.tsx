import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Platform, Share } from 'react-native';
import { server } from '../../../test/fake-server';
import { press } from '../../../test/feed-gestures';
import { goOffline, renderElement } from '../../../test/render';
import { useOutbox } from '../../store/slices/outbox';
import { ShareButton } from './ShareButton';

const subject = { kind: 'venue', id: randomUUID(), title: 'Neon Cellar' } as const;

async function openSheet(names: string[]) {
  const friends = names.map((displayName, n) => ({
    person: { id: randomUUID(), username: `friend${n}`, displayName, avatarKey: null },
    outAt: null,
    goingTo: null,
    alertWhenOut: false,
  }));
  const nothing = { venues: [], incoming: [], requested: [], incomingCount: 0, readings: {} };
  server.on('GET /radar', { ...nothing, friends });
  await renderElement(<ShareButton subject={subject} />);
  await press('button', 'Share');
}

it('keeps ticks through a search, and queues a card for each friend offline', async () => {
  await openSheet(['Aydın', 'Bea', 'Cem', 'Dee', 'Eli', 'Fay', 'Gus']);
  await goOffline();
  await press('checkbox', /Bea/);
  fireEvent.changeText(screen.getByLabelText('Search friends'), 'aydin');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await press('checkbox', /Aydın/);
  await press('button', 'Send to 2 friends');

  await screen.findByText('Goes out as soon as you are back online.');
  const queued = useOutbox.getState().items;
  expect(queued.filter((item) => JSON.stringify(item).includes(subject.id))).toHaveLength(2);
});

it("hands the link to the system's sheet, with no friends too", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSheet([]);
  await press('button', 'Other apps');
  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share.mock.calls[0]![0]).toMatchObject({
    [field]: `https://nightlife.test/venues/${subject.id}`,
  });
});
