import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

test('local mode takes the fixed code only on loopback', () => {
  assert.equal(readConfig({}, 'local').takesFixedCode, true);
  assert.equal(readConfig({ HOST: '::1' }, 'local').takesFixedCode, true);
  assert.equal(readConfig({ HOST: '0.0.0.0' }, 'local').takesFixedCode, false);
});

test('local mode takes no fixed code behind a proxy', () => {
  const config = readConfig({ TRUST_PROXY: '127.0.0.1' }, 'local');
  assert.equal(config.takesFixedCode, false);
});

test('production names each missing or wrong setting', () => {
  assert.throws(
    () =>
      readConfig(
        { AUTH_SECRET: 'short', PORT: 'eighty', MAIL_FROM: ' ' },
        'production',
      ),
    /PUBLIC_URL is not set.*SMTP_URL is not set.*MAIL_FROM is not set.*PORT.*AUTH_SECRET: must have at least 32/s,
  );
});

test('moderators are read as people type them', () => {
  const { moderatorEmails } = readConfig(
    { MODERATOR_EMAILS: 'A@x.example, b@x.example;' },
    'local',
  );
  assert.deepEqual(moderatorEmails, ['a@x.example', 'b@x.example']);
});
