import { useTranslation } from 'react-i18next';
import Badge from './Badge';

/** Says that a listing is sold, found, paused or otherwise not on offer. */
export default function StatusBadge({ listing, tone }) {
  const { t } = useTranslation();
  return listing && listing.status !== 'active' ? (
    <Badge
      label={t(`common.status.${listing.status}`, { context: listing.type })}
      tone={tone}
    />
  ) : null;
}
