import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFromTitle } from '../../../rules/draftTitle';
import { CATALOGUE, CATEGORIES } from '../../../rules/gear/catalogue';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { Card, Field, GearIcon, Text, TextField, Touchable } from '../shared';
import ChoiceField from './ChoiceField';
import useStyles from './PostForm.styles';

const READ_FROM_TITLE = ['brand', 'model', 'size', 'year'];

function CategoryTiles({ value, error, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('gear.field.category');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {CATEGORIES.map(category => {
          const ink = category === value ? 'onFill' : undefined;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={category === value}
              onPress={() => onChange(category)}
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

/** The title, and the kind of gear. */
export default function GearFields({ values, errors, change, anchor }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const filled = READ_FROM_TITLE.filter(name => isFromTitle(values, name))
    .map(name => values[name])
    .join(' · ');
  return (
    <Card style={styles.section}>
      <View {...anchor('title')}>
        <TextField
          label={t('post.form.listingTitle')}
          placeholder={t(`post.form.titleExample.${values.type}`)}
          hint={
            filled
              ? t('post.form.filled', { filled })
              : t('post.form.titleHint')
          }
          value={values.title}
          error={errors.title}
          autoCorrect={false}
          onChangeText={title => change({ title })}
        />
      </View>
      <View {...anchor('category', 'subtype')} style={styles.section}>
        <CategoryTiles
          value={values.category}
          error={errors.category}
          onChange={category => change({ category })}
        />
        {values.category && (
          <ChoiceField
            label={t('gear.field.subtype')}
            choices={CATALOGUE[values.category].subtypes}
            labelOf={subtype => t(`gear.subtype.${subtype}`)}
            value={values.subtype}
            error={errors.subtype}
            onChange={subtype => change({ subtype })}
          />
        )}
      </View>
    </Card>
  );
}
