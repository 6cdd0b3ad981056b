import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

const compress = promisify(brotliCompress);

/** Writes a Brotli twin of each script and style sheet: too slow to make per request. */
export const precompressed = {
  name: 'precompressed',
  async writeBundle({ dir }, bundle) {
    const texts = Object.values(bundle).filter(({ fileName }) =>
      /^assets\/.*\.(js|css)$/.test(fileName),
    );
    await Promise.all(
      texts.map(async ({ fileName, code, source }) =>
        writeFile(
          path.join(dir, `${fileName}.br`),
          await compress(code ?? source),
        ),
      ),
    );
  },
};
