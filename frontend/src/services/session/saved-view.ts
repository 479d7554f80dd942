import { useFinder } from '../../store/slices/finder';
import { useView } from '../../store/slices/view';
import { hasShape } from '../storage/stored-shape';
import { onAccountClose } from './account';
import { saveWithAccount } from './saved-store';

export function wireSavedView(): void {
  saveWithAccount(useView, 'view', {
    scope: (scope) => scope === 'local' || scope === 'global',
    radar: 'boolean',
    city: (city) => !city || hasShape(city, { name: 'string', lat: 'number', lng: 'number' }),
  });
  onAccountClose(() => useFinder.setState(useFinder.getInitialState()));
}
