import { DEFAULT_RADIUS_KM } from '../../rules/geo.js';

const store = (name, state) => ({
  name: `kitegear:${name}`,
  value: JSON.stringify({ version: 1, state }),
});

/** What the app would have left in localStorage after this sign-in and choice of place. */
export function storedState({
  user,
  place,
  mode = 'trip',
  radius = DEFAULT_RADIUS_KM,
}) {
  const entries = [];
  if (user) {
    const { id: userId, accessToken, refreshToken } = user;
    entries.push(store('session', { user: user.user }), {
      name: 'kitegear.secret',
      value: JSON.stringify({ version: 1, userId, accessToken, refreshToken }),
    });
  }
  if (place) {
    entries.push(store('location', { mode, place, radius }));
  }
  return entries;
}
