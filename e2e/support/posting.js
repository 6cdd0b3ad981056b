import { drawPhoto } from './index.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });
export const choice = (page, name) =>
  page.getByRole('radio', { name, exact: true });
export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Picks these JPEGs in the post form; a number draws that many. */
export async function addPhotos(page, photos) {
  const buffers = Array.isArray(photos)
    ? photos
    : await Promise.all(
        Array.from({ length: photos }, (_, index) =>
          drawPhoto({ width: 400 + index * 40, height: 300 }),
        ),
      );
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  const chooser = await choosing;
  await chooser.setFiles(
    buffers.map(buffer => ({ name: 'a.jpg', mimeType: 'image/jpeg', buffer })),
  );
  await button(page, `Remove photo ${buffers.length}`).waitFor();
}

export async function describeKite(page, title = 'Core XR7 9qm 2021') {
  await field(page, 'Title').fill(title);
  await choice(page, 'Kite').click();
  await choice(page, 'Good').click();
  await field(page, 'Price').fill('600');
}
