import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { packageFolder, reactNative, run } from './project.js';

const SERVER = 'https://gear.example';
const COMPILERS = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const compiler = COMPILERS[`${process.platform} ${process.arch}`];

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release bundle builds`, async t => {
    const folder = await mkdtemp(path.join(tmpdir(), 'kitegear-bundle-'));
    t.after(() => rm(folder, { recursive: true }));
    const bundle = path.join(folder, 'index.js');
    const options = {
      platform,
      dev: 'false',
      // As in Gradle's and Xcode's own builds, which leave this to Hermes.
      minify: 'false',
      'entry-file': 'index.js',
      'bundle-output': bundle,
      'max-workers': '2',
    };
    await reactNative(
      [
        'bundle',
        ...Object.entries(options).flatMap(([name, value]) => [
          `--${name}`,
          value,
        ]),
      ],
      { KITEGEAR_SERVER_URL: SERVER },
    );

    const code = await readFile(bundle, 'utf8');
    assert.ok(code.includes(SERVER), 'The server address is compiled in.');
    assert.ok(!/leaflet|kitegear-photos/.test(code), 'No browser twin got in.');

    // Hermes checks every regular expression here, Unicode properties included.
    await t.test(
      'Hermes compiles it',
      { skip: !compiler && 'no hermesc for this processor' },
      async () => {
        const hermesc = `${packageFolder('hermes-compiler')}/hermesc/${compiler}`;
        await run(hermesc, [
          '-w',
          '-O',
          '-emit-binary',
          '-out',
          `${bundle}.hbc`,
          bundle,
        ]);
        const bytecode = await readFile(`${bundle}.hbc`);
        assert.equal(bytecode.toString('hex', 0, 8), 'c61fbc03c103191f');
      },
    );
  });
}
