import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  sizeSuggestions,
  titleCompletions,
} from '../../../rules/draftSuggestions';
import {
  isFromTitle,
  otherSizeInTitle,
  sizeEntries,
} from '../../../rules/draftTitle';
import { TEXT_LENGTH } from '../../../rules/limits';
import { Banner, Chip, ChipRow, Text, TextField } from '../shared';
import useStyles from './PostForm.styles';

const READ_FROM_TITLE = ['brand', 'model', 'size', 'year'];
const COUNTED_FROM = 60;

function Length({ title: { length } }) {
  const { max } = TEXT_LENGTH.title;
  return length < COUNTED_FROM ? null : (
    <Text variant="small" color={length > max ? 'danger' : 'muted'}>
      {`${length}/${max}`}
    </Text>
  );
}

function Reading({ values }) {
  const { t } = useTranslation();
  const value = READ_FROM_TITLE.filter(name => isFromTitle(values, name))
    .map(name => values[name])
    .join(' · ');
  return (
    <Text variant="caption">
      {value ? t('post.form.understood', { value }) : t('post.form.titleHint')}
    </Text>
  );
}

/** The title, with chips that finish its brand and model, and then add its size. */
export default function TitleField({ values, errors, change, anchor, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const input = useRef(null);
  const [isTyping, setTyping] = useState(false);
  const completions = isTyping ? titleCompletions(values) : [];
  const sizes = completions.length > 0 ? [] : sizeSuggestions(values);
  const otherSize = otherSizeInTitle(values);

  function complete({ title }) {
    change({ title });
    input.current.focus();
  }

  function addSize(size) {
    setTyping(false);
    change(sizeEntries(values, size));
    onDone();
  }

  return (
    <View {...anchor('title')}>
      <TextField
        ref={input}
        label={t('post.form.listingTitle')}
        placeholder={t(`post.form.titleExample.${values.type}`)}
        value={values.title}
        error={errors.title}
        right={<Length title={values.title} />}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onDone}
        onChangeText={title => {
          setTyping(true);
          change({ title });
        }}
      />
      <View style={!errors.title && styles.titleHelp}>
        {completions.length > 0 && (
          <ChipRow style={styles.completions}>
            {completions.map(completion => (
              <Chip
                key={completion.label}
                label={completion.label}
                onPress={() => complete(completion)}
              />
            ))}
          </ChipRow>
        )}
        {sizes.length > 0 && (
          <ChipRow wrap>
            {sizes.map(size => (
              <Chip key={size} label={size} onPress={() => addSize(size)} />
            ))}
          </ChipRow>
        )}
        {completions.length + sizes.length === 0 && !errors.title && (
          <Reading values={values} />
        )}
      </View>
      {otherSize && (
        <Banner
          tone="warning"
          text={t('post.form.otherSize', { size: values.size, otherSize })}
        />
      )}
    </View>
  );
}
