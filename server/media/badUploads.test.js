import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../rules/limits.js';
import {
  headersOf,
  startCappedServer,
  throwAt,
} from '../testing/cappedServer.js';
import { drawPhoto, signUp } from '../testing/client.js';
import { spoiledBytes } from '../testing/spoil.js';

const server = await startCappedServer();
const rider = await signUp(server);

const formOf = (...files) =>
  Buffer.concat(
    [
      ...files.flatMap(bytes => [
        '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
        bytes,
        '\r\n',
      ]),
      '--edge--\r\n',
    ].map(part => Buffer.from(part)),
  );

const upload = body =>
  server.send({
    method: 'POST',
    path: '/media',
    headers: headersOf(rider, 'multipart/form-data; boundary=edge'),
    body,
  });

test('broken forms and damaged pictures', async () => {
  const jpeg = await drawPhoto();
  const png = await sharp(jpeg).png().toBuffer();
  const forms = fc.oneof(
    spoiledBytes(jpeg).map(formOf),
    spoiledBytes(png).map(formOf),
    spoiledBytes(formOf('not a picture')),
    spoiledBytes(formOf(jpeg)),
    fc.constantFrom('', formOf(), formOf(''), formOf(jpeg, jpeg)),
  );
  await throwAt(forms, 100, async form => {
    await upload(form);
  });
});

test('many large uploads at once are each taken or refused', async () => {
  // Sixteen bits in four channels cost the most memory for each pixel.
  const costly = (width, height, progressive = false) =>
    sharp({ create: { width, height, channels: 4, background: '#2a93b880' } })
      .toColourspace('rgb16')
      .png({ progressive, compressionLevel: 3 })
      .toBuffer();
  const padded = async bytes => Buffer.concat([await drawPhoto()], bytes);
  const cases = [
    [await costly(10_000, 2500), 1, 201],
    [await costly(3500, 3500, true), 2, 201],
    [await costly(2048, 2048, true), 4, 201],
    [await padded(MAX_PHOTO_BYTES), 60, 201],
    [await padded(MAX_PHOTO_BYTES + 1), 4, 413],
    [await padded(MAX_PHOTO_BYTES * 4), 4, 413],
    [await costly(3600, 3600, true), 4, 413],
    [await costly(200_000, 25), 4, 413],
  ];
  await Promise.all(
    cases.flatMap(([bytes, times, status]) => {
      const form = formOf(bytes);
      return Array.from({ length: times }, async () =>
        assert.equal((await upload(form)).status, status),
      );
    }),
  );
});

test('the server lived through all of it within its memory', async t => {
  t.diagnostic(`Peak resident memory: ${await server.close()} MB`);
});
