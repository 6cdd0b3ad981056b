import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '../../../rules/limits';
import { useConfig } from '../../hooks/useConfig';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { Banner, Button } from '../shared';
import CodeBoxes from './CodeBoxes';
import Intro from './Intro';

const asClock = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export default function CodeStep({
  email,
  resendAt,
  notice,
  onResent,
  onChangeEmail,
  onSignedIn,
}) {
  const { t } = useTranslation();
  const { localMode } = useConfig();
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const wait = useSecondsUntil(resendAt);

  const check = digits =>
    verify.mutate(
      { email, code: digits },
      {
        onSuccess: onSignedIn,
        // A code that never reached the server stays, to be sent again.
        onError: error => error.isRetryable || setCode(''),
      },
    );

  function type(digits) {
    if (verify.isPending || digits === code) {
      return;
    }
    setCode(digits);
    verify.reset();
    if (digits.length === CODE_LENGTH) {
      check(digits);
    }
  }

  const { error } = verify;
  const unsent = error?.isRetryable;
  return (
    <>
      <Intro
        icon="mail-unread-outline"
        title={t('auth.code.title')}
        text={t('auth.code.text', { email })}
      />
      {localMode && <Banner text={t('auth.code.localHint')} />}
      {notice && <Banner tone="warning" text={notice} />}
      <CodeBoxes
        value={code}
        onChange={type}
        error={error && !unsent && (error.fields?.code ?? error.message)}
      />
      {unsent && <Banner tone="danger" text={error.message} />}
      <Button
        title={t(unsent ? 'common.retry' : 'auth.code.confirm')}
        disabled={code.length < CODE_LENGTH}
        loading={verify.isPending}
        onPress={() => check(code)}
      />
      {resend.error && <Banner tone="danger" text={resend.error.message} />}
      <Button
        variant="secondary"
        title={
          wait > 0
            ? t('auth.code.resendIn', { time: asClock(wait) })
            : t('auth.code.resend')
        }
        disabled={wait > 0}
        loading={resend.isPending}
        onPress={() => resend.mutate(email, { onSuccess: onResent })}
      />
      <Button
        variant="plain"
        title={t('auth.code.changeEmail')}
        onPress={onChangeEmail}
      />
    </>
  );
}
