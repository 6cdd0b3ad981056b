import { mkdirSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { launchApp, startServer } from '../../testing';
import { state } from '../../testing/native/state';
import { choose, press, valueOf } from '../../testing/posting';

// As the first release stored it. Never change this text: phones still hold it.
const FIRST_RELEASE = `{"version":1,"ownerId":"OWNER","clientId":"0b0c7f4e-53b5-4a0e-9d43-6f1f0f0f8a11","keys":{},"id":"7d9f1c52-2c1b-4f6a-8a55-3f3c1f9e2b70","values":{"type":"sell","category":"kite","subtype":"inflatable","title":"Core XR7 9qm 2021 mit Bar","description":"Kaum geflogen.\\nMit Rucksack.","price":"1.250,50","currency":"CHF","negotiable":true,"brand":"Core","model":"XR7","size":"9 m²","year":"2021","condition":"like_new","facts":{"barIncluded":"yes","repairs":"none"},"photos":[{"path":"photos/cover.jpg"},{"path":"photos/second.jpg"}],"location":{"name":"Silvaplana","lat":46.46,"lng":9.8,"countryCode":"CH"},"radius":100,"fromTitle":{"subtype":"inflatable","brand":"Core","model":"XR7","size":"9 m²","year":"2021","barIncluded":"yes"}},"state":"STATE","setback":null,"updatedAt":1799229600000}`;

const LISTING = {
  type: 'sell',
  category: 'kite',
  subtype: 'inflatable',
  title: 'Core XR7 9qm 2021 mit Bar',
  description: 'Kaum geflogen.\nMit Rucksack.',
  price: 125050,
  currency: 'CHF',
  negotiable: true,
  brand: 'Core',
  model: 'XR7',
  size: '9 m²',
  year: 2021,
  condition: 'like_new',
  facts: { barIncluded: 'yes', repairs: 'none' },
  photos: [{ width: 300 }, { width: 200 }],
  location: { name: 'Silvaplana', lat: 46.46, lng: 9.8 },
};

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

async function launchWithDraft(draftState) {
  const seller = await server.signUp();
  await launchApp({ user: seller });
  const folder = `${state.folder}/documents/photos`;
  mkdirSync(folder, { recursive: true });
  for (const [name, width] of Object.entries({ cover: 300, second: 200 })) {
    const create = { width, height: 100, channels: 3, background: 'teal' };
    await sharp({ create }).toFile(`${folder}/${name}.jpg`);
  }
  await state.storage.default.setItem(
    `kitegear:account:${seller.id}:draft:7d9f1c52-2c1b-4f6a-8a55-3f3c1f9e2b70`,
    FIRST_RELEASE.replace('OWNER', seller.id).replace('STATE', draftState),
  );
  await launchApp({ link: '/profile' });
  return seller;
}

test('a draft of the first release opens whole, and publishes whole', async () => {
  const seller = await launchWithDraft('editing');
  await choose('Drafts (1)');
  fireEvent.press(await screen.findByText(LISTING.title));
  await screen.findByText('Photos (2/8)');
  expect(['Title', 'Price', 'Description'].map(valueOf)).toEqual([
    LISTING.title,
    '1.250,50',
    LISTING.description,
  ]);
  await press('Publish');
  await screen.findByRole('button', { name: 'Mark sold' });
  expect(await seller.getAll('/me/listings')).toMatchObject([LISTING]);
});

test('a draft that waited during the update goes out by itself', async () => {
  const seller = await launchWithDraft('queued');
  await screen.findByText(`“${LISTING.title}” is now online.`);
  expect(await seller.getAll('/me/listings')).toMatchObject([LISTING]);
});
