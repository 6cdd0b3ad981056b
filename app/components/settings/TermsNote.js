import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../shared';
import useStyles from './TermsNote.styles';
import { useLegalPages } from './useLegalPages';

export default function TermsNote() {
  const styles = useStyles();
  const { t } = useTranslation();
  const pages = useLegalPages();
  if (pages.length === 0) {
    return null;
  }
  return (
    <View>
      <Text variant="caption" center>
        {t('settings.terms.note')}
      </Text>
      <View style={styles.links}>
        {pages.map(({ title, open }) => (
          <Button
            key={title}
            compact
            role="link"
            variant="plain"
            title={title}
            onPress={open}
          />
        ))}
      </View>
    </View>
  );
}
