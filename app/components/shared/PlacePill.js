import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_ICONS } from '../../constants/icons';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useActivePlace } from '../../hooks/useActivePlace';
import { useFormat } from '../../hooks/useFormat';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';
import Icon from './Icon';
import useStyles from './PlacePill.styles';
import Text from './Text';
import Touchable from './Touchable';

const LINE = {
  variant: 'caption',
  weight: '600',
  color: 'onFill',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

/** The active place and radius, for the header's right side. */
export default function PlacePill() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { mode, place, radius } = useActivePlace();
  const isNarrow = useNarrowScreen();
  const name = place?.name ?? t('common.worldwide');
  const reach = place ? `\u00A0· ${format.radius(radius)}` : '';
  return (
    <Touchable
      aria-label={t('common.changePlace', { place: `${name}${reach}` })}
      onPress={() => navigation.navigate('LocationPicker')}
      style={styles.target}
    >
      <View style={styles.pill}>
        {!isNarrow && (
          <Icon name={MODE_ICONS[mode] ?? 'earth'} size={14} color="onFill" />
        )}
        <View style={styles.words}>
          <Text {...LINE} style={styles.name}>
            {name}
          </Text>
          <Text {...LINE} style={styles.reach}>
            {reach}
          </Text>
        </View>
        <Icon name="chevron-down" size={14} color="onFill" />
      </View>
    </Touchable>
  );
}
