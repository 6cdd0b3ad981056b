export { launchApp, loadAfresh, quitApp } from './app';
export { phone } from './native/phone';
export { startServer } from './server';

export const TARIFA = {
  name: 'Tarifa',
  lat: 36.0139,
  lng: -5.607,
  countryCode: 'ES',
};
