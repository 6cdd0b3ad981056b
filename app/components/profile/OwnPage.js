import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { Header, OfflineBanner, Screen, SignInPrompt } from '../shared';

/** A screen about the user's own account. A visitor is asked to sign in. */
export default function OwnPage({ title, icon, children }) {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen scroll={!me} header={<Header title={title} />}>
      {me && <OfflineBanner />}
      {me ? (
        children
      ) : (
        <SignInPrompt icon={icon} title={t('common.failure.unauthorized')} />
      )}
    </Screen>
  );
}
