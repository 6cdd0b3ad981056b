import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarryOn } from '../../hooks/useRequireSignIn';
import { Header, Screen } from '../shared';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
  const { t } = useTranslation();
  const carryOn = useCarryOn();
  const [sent, setSent] = useState(null);
  const [typedEmail, setTypedEmail] = useState('');

  function changeEmail() {
    setTypedEmail(sent.email);
    setSent(null);
  }

  return (
    <Screen scroll header={<Header close title={t('auth.signIn')} />}>
      {sent ? (
        <CodeStep
          {...sent}
          onResent={setSent}
          onChangeEmail={changeEmail}
          onSignedIn={carryOn}
        />
      ) : (
        <EmailStep email={typedEmail} onSent={setSent} onSignedIn={carryOn} />
      )}
    </Screen>
  );
}
