import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KIND_ICONS } from '../../constants/icons';
import { useFormat } from '../../hooks/useFormat';
import { clusterPins, withoutOverlaps } from '../../utils/clusterPins';
import { GearIcon, Icon, Text } from '../shared';
import { groupText } from './groupText';
import useStyles from './Marker.styles';

const FIXED = {
  variant: 'caption',
  weight: '700',
  allowFontScaling: false,
  numberOfLines: 1,
};

// The widths that Marker.styles gives, with a little air.
const ROUND_WIDTH = 50;
const TAG_WIDTH = { frame: 42, character: 8 };

const tagText = ({ type, price, currency }, t, format) =>
  type === 'wanted' ? t('gear.type.wanted') : format.price(price, currency);

function Cluster({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text {...FIXED} color="onFill">
          {text}
        </Text>
      </View>
    </View>
  );
}

function GearPin({ pin, text, isChosen }) {
  const styles = useStyles();
  const isWanted = pin.type === 'wanted';
  const ink = isWanted || isChosen ? 'onFill' : undefined;
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.tag,
          isWanted && styles.wanted,
          isChosen && styles.chosen,
        ]}
      >
        <GearIcon category={pin.category} size={16} color={ink} />
        <Text {...FIXED} color={ink ?? 'text'}>
          {text}
        </Text>
      </View>
    </View>
  );
}

function BasePin({ kind, isChosen }) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.tag, styles.base, isChosen && styles.chosen]}>
        <Icon name={KIND_ICONS[kind]} color={isChosen ? 'onFill' : 'accent'} />
      </View>
    </View>
  );
}

function lookOf({ count, pins: [pin] }, { layer, chosenId, t, format }) {
  if (count > 1) {
    return {
      label: groupText(layer, count, t),
      element: <Cluster text={format.number(count)} />,
    };
  }
  const isChosen = pin.id === chosenId;
  if (layer === 'people') {
    return {
      label: `${pin.displayName}, ${t(`gear.kind.${pin.kind}`)}`,
      element: <BasePin kind={pin.kind} isChosen={isChosen} />,
    };
  }
  const text = tagText(pin, t, format);
  return {
    label: `${t(`gear.category.${pin.category}`)}, ${text}`,
    element: <GearPin pin={pin} text={text} isChosen={isChosen} />,
  };
}

/** The pins in `view`, grouped so that no marker covers another. */
export function useGroups(pins, layer, view) {
  const { t } = useTranslation();
  const format = useFormat();
  const groupsIn = useMemo(() => clusterPins(pins ?? []), [pins]);
  return useMemo(() => {
    const widthOf = ({ count, pins: [pin] }) =>
      layer === 'gear' && count === 1
        ? TAG_WIDTH.frame + tagText(pin, t, format).length * TAG_WIDTH.character
        : ROUND_WIDTH;
    return view ? withoutOverlaps(groupsIn(view), view.zoom, widthOf) : [];
  }, [groupsIn, view, layer, t, format]);
}

/** MapView's markers for groups of pins. */
export function useMarkers(groups, { layer, chosenId, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    () =>
      groups.map(group => ({
        key: `${layer}:${group.key}`,
        lat: group.lat,
        lng: group.lng,
        onPress: () => onPress(group),
        ...lookOf(group, { layer, chosenId, t, format }),
      })),
    [groups, layer, chosenId, onPress, t, format],
  );
}
