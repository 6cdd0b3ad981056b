// Draws every icon of both phone projects from app/assets/icon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const app = path.join(import.meta.dirname, '../app');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/KiteGear/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const tile = await readFile(path.join(app, 'assets/icon.svg'), 'utf8');
const square = tile.replace(/ rx="\d+"/, '');
const kite = tile.replace(/<rect[^>]*>/, '');
// Android may crop an adaptive icon to a circle of 66 of its 108 points.
const paddedKite = kite.replace('0 0 108 108', '-32 -32 172 172');

const draw = (svg, pixels) =>
  sharp(Buffer.from(svg), { density: 720 }).resize(pixels, pixels);

async function save(picture, name) {
  const file = path.join(app, name);
  await mkdir(path.dirname(file), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(file);
}

// The App Store refuses an icon with an alpha channel.
await save(
  draw(square, 1024).removeAlpha(),
  `${IOS}/AppIcon.appiconset/icon.png`,
);
await save(draw(kite, 432), `${IOS}/LaunchKite.imageset/kite.png`);

for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  await save(draw(tile, 48 * scale), `${folder}/ic_launcher.png`);
  await save(
    draw(paddedKite, 108 * scale),
    `${folder}/ic_launcher_foreground.png`,
  );
}
