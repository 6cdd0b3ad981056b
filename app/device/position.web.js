import { readPosition } from './readPosition';

export async function locationPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undecided' : state;
}

export const currentPosition = () => readPosition(navigator.geolocation);
