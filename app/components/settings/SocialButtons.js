import { useTranslation } from 'react-i18next';
import { useSocialProviders } from '../../hooks/useSocialProviders';
import { Banner, Button, Text } from '../shared';

export default function SocialButtons({ onSignedIn }) {
  const { t } = useTranslation();
  const { providers, signIn } = useSocialProviders();
  const { error, isPending, variables: chosen } = signIn;
  if (providers.length === 0) {
    return null;
  }
  // The providers' own errors are worded for developers.
  const failure = error?.status ? error.message : t('settings.social.failed');
  return (
    <>
      <Text variant="caption" center>
        {t('settings.social.or')}
      </Text>
      {providers.map(provider => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          title={t(`settings.social.${provider}`)}
          disabled={isPending}
          loading={isPending && chosen === provider}
          onPress={() =>
            signIn.mutate(provider, {
              onSuccess: user => user && onSignedIn(user),
            })
          }
        />
      ))}
      {error && <Banner tone="danger" text={failure} />}
    </>
  );
}
