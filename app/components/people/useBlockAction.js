import { useTranslation } from 'react-i18next';
import { useIsBlocked, useSetBlocked } from '../../hooks/useBlocks';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useConfirm } from '../shared';

/** Block, after a question, or Unblock: an action for an ActionSheet. */
export function useBlockAction(user) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const requireSignIn = useRequireSignIn();
  const setBlocked = useSetBlocked(user);

  async function askToBlock() {
    const agreed = await confirm({
      title: t('people.block.question', { name: user.displayName }),
      message: t('people.block.effect'),
      confirmLabel: t('people.block.block'),
      danger: true,
    });
    if (agreed) {
      setBlocked.mutate(true);
    }
  }

  return useIsBlocked(user)
    ? {
        label: t('people.block.unblock'),
        icon: 'lock-open-outline',
        onPress: () => setBlocked.mutate(false),
      }
    : {
        label: t('people.block.block'),
        icon: 'ban',
        danger: true,
        onPress: () => requireSignIn(askToBlock),
      };
}
