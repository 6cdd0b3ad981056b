import { Platform } from 'react-native';
import { phone } from '../testing/native/phone';
import { currentPosition, locationPermission } from './position';
import { openSystemSettings } from './systemSettings';

beforeEach(phone.reset);

test('only asking for the position prompts', async () => {
  phone.setLocationPermission('undecided');
  phone.setPosition({ lat: 54.3, lng: 10.1 });
  expect(await locationPermission()).toBe('undecided');
  expect(await currentPosition()).toEqual({ lat: 54.3, lng: 10.1 });
  expect(await locationPermission()).toBe('granted');
});

test('a refusal is remembered until it is lifted in the settings', async () => {
  phone.setLocationPermission('undecided', { answer: 'denied' });
  await expect(currentPosition()).rejects.toMatchObject({ code: 'denied' });
  expect(await locationPermission()).toBe('denied');

  await openSystemSettings();
  phone.setLocationPermission('undecided');
  expect(phone.timesSettingsOpened()).toBe(1);
  expect(await locationPermission()).toBe('undecided');
});

test('only iOS knows of a refusal before the app has asked', async () => {
  phone.setLocationPermission('denied');
  expect(await locationPermission()).toBe(
    Platform.OS === 'ios' ? 'denied' : 'undecided',
  );
});

test('having no fix is not a refusal', async () => {
  phone.setPosition(null);
  await expect(currentPosition()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a seller finds their position without a signal', async () => {
  phone.setPosition({ lat: -2.8, lng: -40.41 });
  phone.setOnline(false);
  expect(await currentPosition({ triesGps: true })).toEqual({
    lat: -2.8,
    lng: -40.41,
  });
});
