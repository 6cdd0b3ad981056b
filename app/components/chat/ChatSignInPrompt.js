import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../shared';

export default function ChatSignInPrompt() {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon="chatbubbles-outline"
      title={t('chat.signIn.title')}
      text={t('chat.signIn.text')}
    />
  );
}
