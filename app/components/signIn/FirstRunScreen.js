import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMe } from '../../hooks/useMe';
import { useCarryOn } from '../../hooks/useRequireSignIn';
import { useSignOut } from '../../hooks/useSignIn';
import { schemaResolver, showRefusal } from '../../utils/forms';
import { profileFormSchema } from '../../utils/profileForm';
import TermsNote from '../settings/TermsNote';
import { Banner, Button, Header, Screen, Text } from '../shared';
import IdentityFields from './IdentityFields';
import { useConfirmPublicBase } from './useConfirmPublicBase';

export default function FirstRunScreen() {
  const { t } = useTranslation();
  const carryOn = useCarryOn();
  const update = useUpdateMe();
  const signOut = useSignOut();
  const mayBeSaved = useConfirmPublicBase();
  const form = useForm({
    defaultValues: { displayName: '', kind: 'rider', homeSpot: null },
    resolver: schemaResolver(profileFormSchema),
  });
  const failure = form.formState.errors.root?.message;

  const submit = form.handleSubmit(async profile => {
    if (await mayBeSaved(profile)) {
      update.mutate(profile, {
        onSuccess: carryOn,
        onError: error => showRefusal(form, error),
      });
    }
  });

  return (
    <Screen
      scroll
      header={<Header close title={t('auth.firstRun.title')} />}
      footer={
        <>
          {failure && <Banner tone="danger" text={failure} />}
          <Button
            title={t('auth.firstRun.done')}
            loading={update.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="muted">{t('auth.firstRun.text')}</Text>
      <IdentityFields control={form.control} />
      <TermsNote />
      <Button
        variant="plain"
        title={t('auth.firstRun.signOut')}
        loading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </Screen>
  );
}
