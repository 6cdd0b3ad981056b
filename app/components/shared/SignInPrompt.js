import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { EmptyState } from './States';

/** What a visitor sees in place of a screen that needs an account. */
export default function SignInPrompt(props) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState
      actions={[{ title: t('auth.signIn'), onPress: () => requireSignIn() }]}
      {...props}
    />
  );
}
