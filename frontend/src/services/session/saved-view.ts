import { useView } from '../../store/slices/view';
import { saveWithAccount } from './saved-store';

saveWithAccount(useView, 'view');
