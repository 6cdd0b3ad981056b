import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '../../../rules/schemas/account';
import { useSessionStore } from '../../context/session';
import { useRequestCode } from '../../hooks/useSignIn';
import { useSocialProviders } from '../../hooks/useSocialProviders';
import { schemaResolver, showRefusal } from '../../utils/forms';
import SocialButtons from '../settings/SocialButtons';
import { Banner, Button, FormTextField } from '../shared';
import Intro from './Intro';

export default function EmailStep({ email: typedBefore, onSent, onSignedIn }) {
  const { t } = useTranslation();
  const expired = useSessionStore(session => session.expired);
  const request = useRequestCode();
  const { providers } = useSocialProviders();
  const form = useForm({
    defaultValues: { email: typedBefore },
    resolver: schemaResolver(codeRequestSchema),
  });
  const failure = form.formState.errors.root?.message;

  const submit = form.handleSubmit(({ email }) =>
    request.mutate(email, {
      onSuccess: onSent,
      onError: error => showRefusal(form, error),
    }),
  );

  return (
    <>
      <Intro title={t('auth.email.title')} text={t('auth.email.text')} />
      {expired && <Banner tone="warning" text={t('auth.expired')} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        // The keyboard would cover the providers' buttons.
        autoFocus={providers.length === 0}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="danger" text={failure} />}
      <Button
        title={t(
          request.error?.isRetryable ? 'common.retry' : 'auth.email.send',
        )}
        loading={request.isPending}
        onPress={submit}
      />
      <SocialButtons onSignedIn={onSignedIn} />
    </>
  );
}
