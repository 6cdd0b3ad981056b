import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Writes the worker in `file` beside the page, and tells it what a launch needs. */
export const serviceWorker = file => ({
  name: 'service-worker',
  enforce: 'post',
  generateBundle(options, bundle) {
    const page = bundle['index.html'].source;
    const release = {
      name: createHash('sha256').update(page).digest('hex'),
      assets: page.match(/\/app\/assets\/[^"]+/g),
    };
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const RELEASE = ${JSON.stringify(release)};\n${readFileSync(file)}`,
    });
  },
});
