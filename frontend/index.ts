import { registerRootComponent } from 'expo';
import './src/locales/i18n';
import { App } from './src/App';
import { cancelAbandonedDownloads } from './src/services/photos/abandoned-downloads';
import { preparePlatform } from './src/services/prepare-platform';

preparePlatform();
cancelAbandonedDownloads();
registerRootComponent(App);
