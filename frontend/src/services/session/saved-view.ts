import { useView } from '../../store/slices/view';
import { onAccountOpen } from './account';

const KEY = 'view';

onAccountOpen(async ({ storage, closed }) => {
  const saved = await storage.getItem(KEY);
  useView.setState({ ...useView.getInitialState(), ...JSON.parse(saved ?? '{}') });

  const stopSaving = useView.subscribe((view) => {
    storage.setItem(KEY, JSON.stringify(view)).catch(console.warn);
  });
  closed.addEventListener('abort', stopSaving);
});
