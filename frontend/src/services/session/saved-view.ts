import { useView } from '../../store/slices/view';
import { saveWithAccount } from './saved-store';

export function wireSavedView(): void {
  saveWithAccount(useView, 'view');
}
