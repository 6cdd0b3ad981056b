import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { phone } from '../testing/native/phone';
import { appendPhoto, deletePhoto, photoUri, pickPhotos } from './photos';

beforeEach(phone.reset);

const fromLibrary = async (limit = 8) =>
  (await pickPhotos({ source: 'library', limit })).photos;
const inspect = async path =>
  sharp(fileURLToPath(await photoUri(path))).metadata();

test.each([
  ['jpeg', [4032, 3024], [2048, 1536]],
  ['jpeg', [3000, 4000], [1536, 2048]],
  ['webp', [320, 200], [320, 200]],
])(
  'a %s of %j is kept as a JPEG of %j without its tags',
  async (format, from, [width, height]) => {
    phone.queuePickedPhotos(1, { format, width: from[0], height: from[1] });
    const [photo] = await fromLibrary();
    expect(photo).toEqual({
      path: expect.stringMatching(/^photos\//),
      width,
      height,
    });
    const stored = await inspect(photo.path);
    expect(stored).toMatchObject({ format: 'jpeg', width, height });
    expect(stored.exif).toBeUndefined();
  },
);

test('the limit holds, and cancelling gives no photos', async () => {
  phone.queuePickedPhotos(3);
  expect(await fromLibrary(2)).toHaveLength(2);
  expect(await fromLibrary()).toEqual([]);
});

test('a file that is no picture is refused', async () => {
  phone.queuePickedPhotos(1, { format: 'broken' });
  await expect(fromLibrary()).rejects.toMatchObject({ code: 'unreadable' });
});

test.each(['denied', 'unavailable'])(
  'a camera that is %s says so',
  async code => {
    phone.setCameraPermission(code);
    await expect(pickPhotos({ source: 'camera' })).rejects.toMatchObject({
      code,
    });
  },
);

test('a deleted photo cannot be sent, and can be deleted again', async () => {
  phone.queuePickedPhotos(1);
  const [{ path }] = (await pickPhotos({ source: 'camera' })).photos;
  await deletePhoto(path);
  await deletePhoto(path);
  await expect(appendPhoto(new FormData(), 'file', path)).rejects.toMatchObject(
    { code: 'unreadable' },
  );
});

test('a photo reaches a server as multipart, but not while offline', async () => {
  const uploads = [];
  const server = createServer(async (request, reply) => {
    uploads.push(
      await new Response(await buffer(request), {
        headers: request.headers,
      }).formData(),
    );
    reply.end('{"key":"k"}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  phone.queuePickedPhotos(1);
  const form = new FormData();
  await appendPhoto(form, 'file', (await fromLibrary())[0].path);
  const onUploadProgress = jest.fn();
  const send = () =>
    axios.post(`http://127.0.0.1:${server.address().port}`, form, {
      onUploadProgress,
    });
  try {
    phone.setOnline(false);
    await expect(send()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
    phone.setOnline(true);
    expect((await send()).data).toEqual({ key: 'k' });
  } finally {
    server.close().closeAllConnections();
  }
  expect(uploads).toHaveLength(1);
  expect(onUploadProgress).toHaveBeenCalled();
  const sent = await buffer(uploads[0].get('file').stream());
  expect(await sharp(sent).metadata()).toMatchObject({
    format: 'jpeg',
    width: 800,
  });
});
