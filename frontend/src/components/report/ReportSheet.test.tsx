import { fireEvent, screen } from '@testing-library/react-native';
import { refusal, server } from '../../../test/fake-server';
import { renderElement, settle } from '../../../test/render';
import { ReportSheet } from './ReportSheet';

const onClose = jest.fn();

async function report(reason: string, details: string) {
  await renderElement(<ReportSheet target={{ kind: 'post', id: 'post' }} onClose={onClose} />);
  fireEvent.press(screen.getByRole('radio', { name: reason }));
  fireEvent.changeText(screen.getByLabelText(/^Details/), details);
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  await settle();
}

it('sends the reason with its details', async () => {
  server.on('POST /reports', undefined);
  await report('I am in this photo', ' on the left ');

  expect(server.calls('POST /reports').map(({ body }) => body)).toEqual([
    { targetKind: 'post', targetId: 'post', reason: 'I am in this photo: on the left' },
  ]);
  expect(onClose).toHaveBeenCalled();
});

it('needs words for "Something else"', async () => {
  await report('Something else', ' ');

  expect(screen.getByRole('alert')).toHaveTextContent(/Say what is wrong/);
  expect(server.calls('POST /reports')).toEqual([]);
});

it('keeps the words when the server refuses', async () => {
  server.on('POST /reports', () => {
    throw refusal(429, 'Too many reports.');
  });
  await report('Something else', 'Fake flyer');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too many reports.');
  expect(screen.getByDisplayValue('Fake flyer')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it.each([
  [{ kind: 'post' }, true],
  [{ kind: 'message', hasPhoto: true }, true],
  [{ kind: 'message' }, false],
  [{ kind: 'user' }, false],
] as const)('offers "I am in this photo" for %j: %s', async (target, isOffered) => {
  await renderElement(<ReportSheet target={{ ...target, id: 'item' }} onClose={onClose} />);

  expect(screen.queryByText('I am in this photo') !== null).toBe(isOffered);
  expect(screen.queryByText(/also blocks them/) !== null).toBe(target.kind === 'user');
});
