import { useDrafts } from '../../store/slices/chat';
import { onAccountClose } from '../session/account';
import { saveWithAccount } from '../session/saved-store';

export function wireSavedDrafts(): void {
  saveWithAccount(useDrafts, 'drafts');
  onAccountClose(() => useDrafts.setState({}, true));
}
