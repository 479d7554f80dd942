import { useDrafts } from '../../store/slices/chat';
import { onAccountOpen } from '../session/account';

const KEY = 'drafts';

onAccountOpen(async ({ storage, closed }) => {
  useDrafts.setState(JSON.parse((await storage.getItem(KEY)) ?? '{}'), true);

  const stopSaving = useDrafts.subscribe((drafts) => {
    storage.setItem(KEY, JSON.stringify(drafts)).catch(console.warn);
  });
  closed.addEventListener('abort', () => {
    stopSaving();
    useDrafts.setState({}, true);
  });
});
