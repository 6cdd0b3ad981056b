import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { CATALOGUE } from '../../../rules/gear/catalogue.js';
import { drawPicture } from './index.js';

test('every category and sub-type has a picture that renders without fonts', async () => {
  for (const [category, { subtypes }] of Object.entries(CATALOGUE)) {
    for (const subtype of [undefined, ...subtypes]) {
      const svg = drawPicture({
        category,
        subtype,
        seed: `${category} ${subtype}`,
      });
      assert.doesNotMatch(
        svg,
        /<text|undefined|NaN|>,|,</,
        `${category} ${subtype}`,
      );
      const { info } = await sharp(Buffer.from(svg))
        .raw()
        .toBuffer({ resolveWithObject: true });
      assert.deepEqual([info.width, info.height], [1200, 900]);
    }
  }
});

test('a picture depends on its seed, view and sub-type, and on nothing else', () => {
  const board = { category: 'board', subtype: 'twin_tip', seed: 1 };
  assert.equal(drawPicture(board), drawPicture(board));
  const changes = [
    {},
    { seed: 2 },
    { view: 1 },
    { subtype: 'surfboard' },
    { subtype: 'foil_board' },
  ];
  const pictures = changes.map(change => drawPicture({ ...board, ...change }));
  assert.equal(new Set(pictures).size, changes.length);
});
