import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createServices } from './src/services/createServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');
}

const services = createServices(apiUrl);

registerRootComponent(() => <App services={services} />);
