import { useTranslation } from 'react-i18next';
import { useMoveListing } from '../../hooks/useOwnListings';
import { useToast } from '../../hooks/useToast';
import { Button, useConfirm } from '../shared';

/** Lets a listing's owner mark it sold to the person they are writing with. */
export default function CloseDealButton({ listing, other, onClosed }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const move = useMoveListing();
  const { id, type, title } = listing;

  async function closeDeal() {
    const agreed = await confirm({
      title: t(`chat.deal.${type}.question`, { name: other.displayName }),
      message: `${t('post.sold.final', { title })} ${t('post.sold.mayRate')}`,
      confirmLabel: t(`post.sold.${type}.confirm`),
    });
    if (agreed) {
      move.mutate(
        { id, status: 'sold', buyerId: other.id },
        { onError: error => toast.error(error.message), onSettled: onClosed },
      );
    }
  }

  return (
    <Button
      compact
      variant="secondary"
      title={t(`chat.deal.${type}.button`)}
      loading={move.isPending}
      onPress={closeDeal}
    />
  );
}
