import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { valuesOf } from '../../../rules/draftValues';
import { ownerMayEdit, ownerMayMove } from '../../../rules/listingStates';
import { useMoveListing, withExactPoint } from '../../hooks/useOwnListings';
import { useStartPost } from '../../hooks/useStartPost';
import { useToast } from '../../hooks/useToast';
import { useConfirm } from '../shared';
import MarkSoldSheet from './MarkSoldSheet';

/**
 * `actionsFor(listing)` gives what its state allows, as `{id, label, icon, onPress}`
 * with the most likely first. Draw `sheet` somewhere.
 */
export function useOwnerActions({ onDeleted } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const startPost = useStartPost();
  const move = useMoveListing();
  const [selling, setSelling] = useState(null);

  const moveTo = ({ id }, status, done, afterwards) =>
    move.mutateAsync({ id, status }).then(
      () => {
        toast.success(t(`post.toast.${done}`));
        afterwards?.();
      },
      error => toast.error(error.message),
    );

  async function remove(listing) {
    const agreed = await confirm({
      title: t('post.owner.deleteQuestion'),
      message: t('post.owner.deleteText', { title: listing.title }),
      confirmLabel: t('post.owner.delete'),
      danger: true,
    });
    if (agreed) {
      moveTo(listing, 'deleted', 'deleted', onDeleted);
    }
  }

  function actionsFor(listing) {
    const { id, status, type } = listing;
    const action = (name, icon, onPress, more) => ({
      id: name,
      label: t(`post.owner.${name}`),
      icon: `${icon}-outline`,
      onPress,
      ...more,
    });
    return [
      status === 'expired' &&
        action('renew', 'refresh', () => moveTo(listing, 'active', 'renewed')),
      status === 'paused' &&
        action('resume', 'play', () => moveTo(listing, 'active', 'resumed')),
      ownerMayEdit(status) &&
        action('edit', 'create', () =>
          navigation.navigate('PostForm', { edit: id }),
        ),
      ownerMayMove(status, 'sold') &&
        action(
          type === 'sell' ? 'markSold' : 'markFound',
          'checkmark-circle',
          () => setSelling(listing),
        ),
      ownerMayMove(status, 'paused') &&
        action('pause', 'pause', () => moveTo(listing, 'paused', 'paused')),
      status !== 'hidden' &&
        action('similar', 'copy', () =>
          startPost({ similarTo: valuesOf(withExactPoint(listing)) }),
        ),
      ownerMayMove(status, 'deleted') &&
        action('delete', 'trash', () => remove(listing), { danger: true }),
    ].filter(Boolean);
  }

  return {
    actionsFor,
    isBusy: move.isPending,
    sheet: selling && (
      <MarkSoldSheet listing={selling} onClose={() => setSelling(null)} />
    ),
  };
}
