import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, server } from '../../../test/fake-server';
import { renderElement } from '../../../test/render';
import { CodeStep } from './CodeStep';

it('takes digits of any script, and starts afresh for a new code', async () => {
  server.on('POST /auth/email', ({ body }) =>
    body.code ? Promise.reject(refusal(422, 'Not right.')) : {},
  );
  await renderElement(<CodeStep email="ada@example.com" onChangeEmail={() => {}} />, {
    user: null,
  });

  fireEvent.changeText(screen.getByLabelText('Code'), '١٢٣ ۴۵۶');
  await screen.findByText('Not right.');
  expect(server.calls('POST /auth/email')[0]!.body.code).toBe('123456');

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  await waitFor(() => expect(screen.queryByText('Not right.')).toBeNull());
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  await screen.findByText('A new code is on its way.');
});
