import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useSignOut } from '../../hooks/useSignIn';
import { useToast } from '../../hooks/useToast';
import { Row, RowGroup, useConfirm } from '../shared';

export default function AccountSettings({ me }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const requireSignIn = useRequireSignIn();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  async function askToSignOut() {
    const agreed = await confirm({
      title: t('settings.signOut.title'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (agreed) {
      signOut.mutate();
    }
  }

  async function askToDelete() {
    const agreed = await confirm({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.text'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      danger: true,
    });
    if (agreed) {
      // This screen has closed by the time it succeeds, so `mutate` would not call back.
      await deletion.mutateAsync().then(
        () => toast.success(t('settings.deleteAccount.done')),
        error => toast.error(error.message),
      );
    }
  }

  if (!me) {
    return (
      <RowGroup title={t('settings.account')}>
        <Row
          icon="log-in"
          title={t('auth.signIn')}
          onPress={() => requireSignIn()}
        />
      </RowGroup>
    );
  }

  const busy = signOut.isPending || deletion.isPending;
  return (
    <RowGroup
      title={t('settings.account')}
      footer={me.email && t('settings.signedInAs', { email: me.email })}
    >
      <Row
        icon="log-out"
        title={t('settings.signOut.action')}
        right={null}
        disabled={busy}
        onPress={askToSignOut}
      />
      <Row
        danger
        icon="trash"
        title={t('settings.deleteAccount.action')}
        right={null}
        disabled={busy}
        onPress={askToDelete}
      />
    </RowGroup>
  );
}
