import './zod';
import '../config/absoluteFillObject';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import './page.css';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Browsers allow a worker only over HTTPS or on localhost. The app works without one.
navigator.serviceWorker
  ?.register('/app/serviceWorker.js', { scope: '/app' })
  .catch(console.warn);
