import { deviceError } from './deviceError';

// Both providers' web sign-in needs their scripts, which the page does not load.
export const availableProviders = () => [];

export const signInWith = () => Promise.reject(deviceError('unavailable'));
