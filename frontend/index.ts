import { registerRootComponent } from 'expo';
import './src/locales/i18n';
import { App } from './src/App';
import { cancelAbandonedDownloads } from './src/services/photos/abandoned-downloads';

cancelAbandonedDownloads();
registerRootComponent(App);
