import { useTranslation } from 'react-i18next';
import { useHiding } from '../../hooks/useReport';
import { Banner } from '../shared';

function Explanation({ listingId, style }) {
  const { t } = useTranslation();
  const hiding = useHiding(listingId);
  if (!hiding) {
    return null;
  }
  const stage = hiding.reviewed ? 'reviewed' : 'waiting';
  const reasons = hiding.reasons
    .map(reason => t(`report.reason.${reason}`))
    .join(', ');
  const sentences = [
    t(`report.hidden.${stage}`),
    reasons && t('report.hidden.reasons', { reasons }),
  ];
  return (
    <Banner
      tone="warning"
      icon="eye-off"
      title={t(`report.hidden.${stage}Title`)}
      text={sentences.join(' ').trim()}
      style={style}
    />
  );
}

/** Tells the owner why their listing is hidden. Nobody else can open such a listing. */
export default function HiddenNotice({ listing, style }) {
  return listing.status === 'hidden' ? (
    <Explanation listingId={listing.id} style={style} />
  ) : null;
}
