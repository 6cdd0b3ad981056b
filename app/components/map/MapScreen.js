import { useTranslation } from 'react-i18next';
import { useActivePlace } from '../../hooks/useActivePlace';
import { Header, OfflineBanner, PlacePill, Screen } from '../shared';
import MapArea from './MapArea';

export default function MapScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { area } = useActivePlace();
  return (
    <Screen
      wide
      header={
        <Header logo title={t('browse.map.title')} right={<PlacePill />} />
      }
    >
      <OfflineBanner />
      <MapArea
        // Another place or radius starts the map afresh.
        key={JSON.stringify(area)}
        layer={route.params?.layer === 'people' ? 'people' : 'gear'}
        onLayerChange={layer => navigation.setParams({ layer })}
      />
    </Screen>
  );
}
