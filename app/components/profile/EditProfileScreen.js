import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../rules/limits';
import { currentUserId } from '../../context/session';
import { useAvatarUpload } from '../../hooks/useAvatarUpload';
import { useMe, useUpdateMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { schemaResolver, showRefusal } from '../../utils/forms';
import { profileFormSchema } from '../../utils/profileForm';
import {
  Banner,
  Button,
  FormTextField,
  Header,
  Screen,
  useConfirm,
} from '../shared';
import IdentityFields from '../signIn/IdentityFields';
import { useConfirmPublicBase } from '../signIn/useConfirmPublicBase';
import AvatarField from './AvatarField';
import ContactFields from './ContactFields';
import OwnPage from './OwnPage';

const valuesOf = me => ({
  avatarKey: undefined,
  kind: me.kind,
  displayName: me.displayName,
  homeSpot: me.homeSpot,
  bio: me.bio,
  phone: me.phone ?? '',
  showPhone: me.showPhone,
  website: me.website ?? '',
});

function useAskBeforeLeaving(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasChanges, async ({ data }) => {
    // Once the sign-in has ended, there is no form to stay on.
    const agreed =
      !currentUserId() ||
      (await confirm({
        title: t('people.edit.discardTitle'),
        confirmLabel: t('people.edit.discard'),
        cancelLabel: t('people.edit.keep'),
        danger: true,
      }));
    if (agreed) {
      navigation.dispatch(data.action);
    }
  });
}

function ProfileForm({ me }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const update = useUpdateMe();
  const upload = useAvatarUpload();
  const [isPicking, setPicking] = useState(false);
  const awaitsPhoto = isPicking || upload.isPending;
  const mayBeSaved = useConfirmPublicBase();
  const form = useForm({
    defaultValues: valuesOf(me),
    resolver: schemaResolver(profileFormSchema),
  });
  const { isDirty, errors } = form.formState;
  const failure =
    errors.root?.message ??
    (Object.keys(errors).length > 0 && t('refusal.validation'));

  useAskBeforeLeaving((isDirty || awaitsPhoto) && !update.isSuccess);
  // Leaves only after the render that lifts the question.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, update.isSuccess]);

  const submit = form.handleSubmit(async profile => {
    if (await mayBeSaved(profile, me)) {
      update.mutate(profile, {
        onSuccess: () => toast.success(t('people.edit.saved')),
        onError: error => showRefusal(form, error),
      });
    }
  });

  return (
    <Screen
      scroll
      header={<Header title={t('people.edit.title')} />}
      footer={
        <>
          {failure && <Banner tone="danger" text={failure} />}
          <Button
            title={t('people.edit.save')}
            loading={update.isPending}
            disabled={awaitsPhoto}
            onPress={submit}
          />
        </>
      }
    >
      <AvatarField
        control={form.control}
        me={me}
        upload={upload}
        onPicking={setPicking}
      />
      <IdentityFields control={form.control} />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('people.edit.bio')}
        hint={t('people.edit.bioHint', TEXT_LENGTH.bio)}
        multiline
      />
      <ContactFields control={form.control} />
    </Screen>
  );
}

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return me ? (
    <ProfileForm me={me} />
  ) : (
    <OwnPage title={t('people.edit.title')} icon="person-outline" />
  );
}
