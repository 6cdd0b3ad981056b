import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_RADIUS_KM } from '../../../rules/geo';
import { MODE_ICONS } from '../../constants/icons';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useBusiestPlaces } from '../../hooks/useListingSearch';
import { useMe } from '../../hooks/useMe';
import { usePosition } from '../../hooks/usePosition';
import { placeKey } from '../location/PlaceRow';
import { PositionProblem } from '../location/PositionRow';
import { Button, Card, Chip, ChipRow, Text } from '../shared';
import useStyles from './Welcome.styles';

/** Asks for a place, until there is one. */
export default function Welcome() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useMe()?.homeSpot;
  const choosePlace = useChoosePlace();
  const position = usePosition();
  const busiest = useBusiestPlaces();
  return (
    <Card style={styles.card}>
      <View style={styles.inset}>
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {t('feed.welcome.title')}
          </Text>
          <Text color="muted">{t('feed.welcome.text')}</Text>
        </View>
        {home && (
          <Button
            icon={MODE_ICONS.home}
            title={`${t('place.home')}: ${home.name}`}
            onPress={() => choosePlace('home', home)}
          />
        )}
        <View style={styles.buttons}>
          <Button
            variant={home || position.denied ? 'secondary' : 'primary'}
            icon={MODE_ICONS.nearMe}
            title={t('place.nearMe')}
            disabled={position.denied}
            loading={position.isLocating}
            onPress={() =>
              position.locate(place => choosePlace('nearMe', place))
            }
            style={styles.button}
          />
          <Button
            variant={!home && position.denied ? 'primary' : 'secondary'}
            icon="search"
            title={t('feed.welcome.search')}
            onPress={() =>
              navigation.navigate('LocationPicker', { focus: 'search' })
            }
            style={styles.button}
          />
        </View>
        <PositionProblem
          position={position}
          instead={t('place.homeOrTripInstead')}
        />
      </View>
      {busiest.length > 0 && (
        <ChipRow label={t('place.busiest')}>
          {busiest.map(place => (
            <Chip
              key={placeKey(place)}
              label={place.name}
              count={place.count}
              onPress={() => choosePlace('trip', place, DEFAULT_RADIUS_KM)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
