import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII_KM } from '../../../rules/geo';
import { TEXT_LENGTH } from '../../../rules/limits';
import { useLocationStore } from '../../context/location';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useDebounced } from '../../hooks/useDebounced';
import { useFormat } from '../../hooks/useFormat';
import { useDirectory } from '../../hooks/usePeople';
import {
  EmptyState,
  Header,
  IconButton,
  OfflineBanner,
  PlacePill,
  Screen,
  SearchField,
  Segmented,
} from '../shared';
import DirectoryRow from './DirectoryRow';
import useStyles from './PeopleScreen.styles';
import PersonList from './PersonList';

const KINDS = ['school', 'shop', 'rider'];
const TYPING_PAUSE_MS = 250;

const renderRow = ({ item }) => <DirectoryRow user={item} />;

function Nobody({ isFiltered, onReset, onChoosePlace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { place, radius } = useActivePlace();
  const setRadius = useLocationStore(state => state.setRadius);
  const wider = place && RADII_KM.find(km => km > radius);
  const words = `people.directory.${isFiltered ? 'noMatch' : 'empty'}`;
  return (
    <EmptyState
      icon="people-outline"
      title={t(words)}
      text={t(`${words}Text`)}
      actions={[
        wider && {
          title: t('people.directory.widen', { radius: format.radius(wider) }),
          onPress: () => setRadius(wider),
        },
        isFiltered
          ? { title: t('people.directory.showAll'), onPress: onReset }
          : place && {
              title: t('people.directory.otherPlace'),
              onPress: onChoosePlace,
            },
      ]}
    />
  );
}

export default function PeopleScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [kind, setKind] = useState();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const list = useDirectory({ kind, q });

  function reset() {
    setKind(undefined);
    setTyped('');
  }

  return (
    <Screen
      header={
        <Header title={t('people.directory.title')} right={<PlacePill />} />
      }
    >
      <OfflineBanner />
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            label={t('people.directory.search')}
            placeholder={t('people.directory.search')}
            maxLength={TEXT_LENGTH.query.max}
            value={typed}
            onChangeText={setTyped}
            style={styles.search}
          />
          <IconButton
            variant="outline"
            icon="map-outline"
            label={t('people.directory.showOnMap')}
            onPress={() => navigation.navigate('Map', { layer: 'people' })}
          />
        </View>
        <Segmented
          label={t('people.directory.kindFilter')}
          value={kind}
          onChange={setKind}
          options={[
            { value: undefined, label: t('people.directory.all') },
            ...KINDS.map(value => ({
              value,
              label: t(`people.directory.kinds.${value}`),
            })),
          ]}
        />
      </View>
      <PersonList
        list={list}
        renderItem={renderRow}
        empty={
          <Nobody
            isFiltered={Boolean(kind || q)}
            onReset={reset}
            onChoosePlace={() => navigation.navigate('LocationPicker')}
          />
        }
      />
    </Screen>
  );
}
