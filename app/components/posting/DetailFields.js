import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { suggestionsFor } from '../../../rules/draftSuggestions';
import { isFromTitle } from '../../../rules/draftTitle';
import { CATALOGUE, FACTS } from '../../../rules/gear/catalogue';
import { readSize } from '../../../rules/gear/readSize';
import { Card, Chip, ChipRow, Icon, TextField } from '../shared';
import ChoiceField from './ChoiceField';
import useStyles from './PostForm.styles';

function sizeHint({ category, size }, t) {
  if (!size.trim() || !CATALOGUE[category]?.sizeBands.length) {
    return undefined;
  }
  const label = readSize(category, size)?.label;
  return label
    ? t('post.form.understood', { value: label })
    : t('post.form.sizeUnread');
}

/** All that is optional: what the title may have filled, and what buyers ask about this gear. */
export default function DetailFields({ values, errors, change, anchor }) {
  const styles = useStyles();
  const { t } = useTranslation();
  // Not cleared on blur: in a browser the blur comes before the tap on a suggestion.
  const [lastFocused, setLastFocused] = useState(null);
  const gear = CATALOGUE[values.category];
  const suggestions = ['brand', 'model'].includes(lastFocused)
    ? suggestionsFor(lastFocused, values)
    : [];

  const textField = name => ({
    label: t(`gear.field.${name}`),
    value: values[name],
    error: errors[name],
    autoCorrect: false,
    right: isFromTitle(values, name) && (
      <Icon name="sparkles" size={14} color="accent" />
    ),
    onFocus: () => setLastFocused(name),
    onChangeText(text) {
      setLastFocused(name);
      change({ [name]: text });
    },
    style: styles.half,
  });

  function accept({ brand, model }) {
    change(model ? { brand, model } : { brand });
    setLastFocused(model || values.model ? null : 'model');
  }

  function answer(name, choice) {
    const { [name]: before, ...others } = values.facts;
    change({ facts: choice ? { ...others, [name]: choice } : others });
  }

  return (
    <Card title={t('post.form.details')} style={styles.section}>
      <View {...anchor('brand', 'model')} style={styles.pair}>
        <TextField {...textField('brand')} autoCapitalize="words" />
        <TextField {...textField('model')} autoCapitalize="words" />
      </View>
      {suggestions.length > 0 && (
        <ChipRow wrap label={t('post.form.suggestions')}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.label}
              label={suggestion.label}
              onPress={() => accept(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <View {...anchor('size', 'year')} style={styles.pair}>
        <TextField
          {...textField('size')}
          placeholder={
            gear && t('post.form.example', { value: gear.sizeExample })
          }
          hint={sizeHint(values, t)}
          style={styles.wider}
        />
        <TextField {...textField('year')} inputMode="numeric" />
      </View>
      {gear && (
        <View {...anchor('subtype', 'facts')} style={styles.section}>
          <ChoiceField
            label={t('gear.field.subtype')}
            choices={gear.subtypes}
            labelOf={subtype => t(`gear.subtype.${subtype}`)}
            value={values.subtype}
            error={errors.subtype}
            onChange={subtype => change({ subtype })}
          />
          {gear.facts.map(name => (
            <ChoiceField
              key={name}
              label={t(`gear.fact.${name}.label`)}
              choices={FACTS[name]}
              labelOf={choice => t(`gear.fact.${name}.${choice}`)}
              value={values.facts[name]}
              onChange={choice => answer(name, choice)}
            />
          ))}
        </View>
      )}
      <View {...anchor('description')}>
        <TextField
          multiline
          label={t('post.form.description')}
          placeholder={t(`post.form.descriptionExample.${values.type}`)}
          value={values.description}
          error={errors.description}
          onChangeText={description => change({ description })}
        />
      </View>
    </Card>
  );
}
