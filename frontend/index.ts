import { registerRootComponent } from 'expo';
import './src/locales/i18n';
import { App } from './src/App';

registerRootComponent(App);
