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

test('a setting that would be misread is refused by name', () => {
  for (const [name, value, advice] of [
    ['PUBLIC_URL', 'https://gear.example/app/', 'after the host'],
    ['SMTP_URL', 'smtps://me@gear.example:12#x@mail.example', '%23'],
    ['SMTP_URL', 'smtps://me:a/b@mail.example', '%2F'],
    ['DATABASE_URL', 'postgres://gear:12/x@db.example/gear', '%2F'],
    ['S3_URL', 'https://key:100%@s3.example/photos', '%25'],
    ['TRUST_PROXY', '0.0.0.0/0', 'every address'],
  ]) {
    assert.throws(
      () => readConfig({ [name]: value }, 'local'),
      new RegExp(`${name}: .*${advice}`),
    );
  }
});

test('unusual but sound settings are taken', () => {
  const settings = {
    PUBLIC_URL: 'https://gear.example:8443/',
    SMTP_URL: 'smtps://me@gear.example:a%2Fb@mail.example:465',
    DATABASE_URL: 'postgres://db.example:5432/gear?user=me@gear.example',
    LOG_LEVEL: 'INFO',
  };
  const config = readConfig(settings, 'local');
  assert.equal(config.publicUrl, 'https://gear.example:8443');
  assert.equal(config.smtpUrl, settings.SMTP_URL);
  assert.equal(config.databaseUrl, settings.DATABASE_URL);
  assert.equal(config.logLevel, 'info');
});

test('moderators are read as people type them', () => {
  const { moderatorEmails } = readConfig(
    { MODERATOR_EMAILS: 'A@x.example, b@x.example;' },
    'local',
  );
  assert.deepEqual(moderatorEmails, ['a@x.example', 'b@x.example']);
});
