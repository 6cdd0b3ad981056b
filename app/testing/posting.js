import { existsSync, readdirSync, rmSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from './native/phone';
import { state } from './native/state';

// Returns nothing: a handler's promise may be waiting for the next press.
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
export const choose = name => press(name, 'radio');
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const valueOf = label => screen.getByLabelText(label).props.value;

export async function addPhotos(count) {
  phone.queuePickedPhotos(count);
  await press('Choose photos');
  await screen.findByRole('button', { name: `Remove photo ${count}` });
}

/** Opens the form, and fills in a kite for 600. */
export async function fillForm({ photos = 1 } = {}) {
  await press('Post');
  await type('Title', 'Core XR7 9qm 2021');
  await choose('Kite');
  await choose('Good');
  await type('Price', '600');
  if (photos > 0) {
    await addPhotos(photos);
  }
}

const KEPT_PHOTOS = `${state.folder}/documents/photos`;

export const keptPhotos = () =>
  existsSync(KEPT_PHOTOS) ? readdirSync(KEPT_PHOTOS) : [];

export const loseKeptPhotos = () => rmSync(KEPT_PHOTOS, { recursive: true });

/** What the system does when it runs short of space. */
export function clearTemporaryFiles() {
  const names = readdirSync(state.folder).filter(name => name !== 'documents');
  names.forEach(name => rmSync(`${state.folder}/${name}`));
  return names;
}
