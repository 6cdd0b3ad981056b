import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CATEGORIES } from '../../../rules/gear/catalogue';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { GearIcon, Icon, Text, Touchable } from '../shared';
import useStyles from './FiltersScreen.styles';

export default function CategoryRail({ value, offersAll, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      role="radiogroup"
      aria-label={t('gear.field.category')}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
    >
      {(offersAll ? [undefined, ...CATEGORIES] : CATEGORIES).map(category => (
        <Touchable
          key={category ?? 'all'}
          role="radio"
          aria-checked={category === value}
          onPress={() => onChange(category)}
          style={[styles.railItem, category === value && styles.railChosen]}
        >
          {category ? (
            <GearIcon category={category} size={28} />
          ) : (
            <Icon name="apps" size={26} color="accent" />
          )}
          <Text
            variant="small"
            weight={category === value ? '700' : '500'}
            color={category === value ? 'accent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            center
          >
            {t(category ? `gear.categories.${category}` : 'browse.filters.all')}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
