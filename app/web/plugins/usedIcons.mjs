import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const PACKAGE = '@react-native-vector-icons/ionicons';
const FONT = `${PACKAGE}/fonts/Ionicons.ttf`;
const GLYPHS = `${PACKAGE}/glyphmaps/Ionicons.json`;

const require = createRequire(import.meta.url);

function quotedWords(folders) {
  const sources = folders.flatMap(folder =>
    readdirSync(folder, { recursive: true })
      .filter(name => name.endsWith('.js'))
      .map(name => readFileSync(path.join(folder, name), 'utf8')),
  );
  return new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
}

/** Cuts the 390 kB icon font down to the icons that the code in `folders` names, and inlines it. */
export function usedIcons(folders) {
  const words = quotedWords(folders);
  // Some names are put together, as `${icon}-outline` and `logo-${provider}`.
  const glyphs = Object.entries(require(GLYPHS)).filter(
    ([name]) =>
      words.has(name) || words.has(name.replace(/^logo-|-outline$/, '')),
  );
  return {
    name: 'used-icons',
    enforce: 'pre',
    async transform(code, file) {
      if (file.endsWith(GLYPHS)) {
        return JSON.stringify(Object.fromEntries(glyphs));
      }
      if (file.endsWith('.css') && code.includes(FONT)) {
        const font = await subsetFont(
          readFileSync(require.resolve(FONT)),
          String.fromCodePoint(...glyphs.map(([, point]) => point)),
          { targetFormat: 'woff2', noLayoutClosure: true },
        );
        const inlined = `data:font/woff2;base64,${font.toString('base64')}`;
        return code.replace(FONT, inlined);
      }
    },
  };
}
