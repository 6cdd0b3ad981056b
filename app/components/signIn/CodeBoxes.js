import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../rules/limits';
import { withLatinDigits } from '../../../rules/money/latinDigits';
import { Field, Text } from '../shared';
import useStyles from './CodeBoxes.styles';

const digitsIn = text =>
  withLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);

/** One see-through input lies over the boxes, so pasting and autofill work as in any field. */
export default function CodeBoxes({ value, onChange, error }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Field error={error} style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalid,
                index === value.length && styles.next,
              ]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          value={value}
          onChangeText={text => onChange(digitsIn(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.input}
        />
      </View>
    </Field>
  );
}
