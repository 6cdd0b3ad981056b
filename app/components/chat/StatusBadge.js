import { useTranslation } from 'react-i18next';
import { Badge } from '../shared';

/** Says that a conversation's listing is sold, paused or otherwise not on offer. */
export default function StatusBadge({ listing }) {
  const { t } = useTranslation();
  return listing && listing.status !== 'active' ? (
    <Badge label={t(`common.status.${listing.status}`)} />
  ) : null;
}
