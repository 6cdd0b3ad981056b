import { useTranslation } from 'react-i18next';
import { useSimilarGear } from '../../hooks/useSimilarGear';
import GearRail from './GearRail';

export default function SimilarGear({ listing }) {
  const { t } = useTranslation();
  const similar = useSimilarGear(listing);
  return similar.length > 0 ? (
    <GearRail title={t('browse.similar')} listings={similar} />
  ) : null;
}
