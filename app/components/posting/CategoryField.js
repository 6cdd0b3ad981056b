import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES } from '../../../rules/gear/catalogue';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { Field, GearIcon, Text, Touchable } from '../shared';
import useStyles from './PostForm.styles';

export default function CategoryField({ values, errors, change, anchor }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const error = errors.category;
  const label = t('gear.field.category');
  return (
    <Field label={label} error={error}>
      <View
        {...anchor('category')}
        role="radiogroup"
        aria-label={label}
        style={styles.tiles}
      >
        {CATEGORIES.map(category => {
          const ink = category === values.category ? 'onFill' : undefined;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={category === values.category}
              onPress={() => change({ category })}
              style={[
                styles.tile,
                Boolean(error) && styles.invalidTile,
                ink && styles.chosenTile,
              ]}
            >
              <GearIcon category={category} color={ink} />
              <Text
                variant="small"
                weight="500"
                color={ink ?? 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(`gear.category.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
