import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CATEGORIES } from '../../../rules/gear/catalogue';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { tap } from '../../device/haptics';
import { GearIcon, Icon, Text, Touchable } from '../shared';
import useStyles from './CategoryTiles.styles';

function Tile({ category, selected, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(category ? `gear.categories.${category}` : 'feed.all');
  const ink = selected ? 'onFill' : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={category ? label : t('feed.allCategories')}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.face, selected && styles.selected]}>
        {category ? (
          <GearIcon category={category} color={ink} />
        ) : (
          <Icon name="apps" size={24} color={ink ?? 'accent'} />
        )}
      </View>
      <Text
        variant="small"
        weight={selected ? '700' : '400'}
        color={selected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A tap shows that category alone, and a second tap all of them again. */
export default function CategoryTiles({ chosen, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  function choose(category) {
    tap();
    onChange(category && String(chosen) !== category ? [category] : []);
  }
  return (
    <View role="group" aria-label={t('feed.categories')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        <Tile selected={chosen.length === 0} onPress={() => choose()} />
        {CATEGORIES.map(category => (
          <Tile
            key={category}
            category={category}
            selected={chosen.includes(category)}
            onPress={() => choose(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
