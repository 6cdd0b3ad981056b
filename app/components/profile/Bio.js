import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../shared';
import useStyles from './ProfileSummary.styles';

const FOLDED_LINES = 3;
const LONG_FROM = 200;

/** A long bio is folded, so that the buttons and the gear stay in view. */
export default function Bio({ text }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isLong =
    text.length >= LONG_FROM || text.split('\n').length > FOLDED_LINES + 1;
  const isFolded = isLong && !isOpen;
  return (
    <View>
      <Text
        selectable={!isFolded}
        numberOfLines={isFolded ? FOLDED_LINES : undefined}
      >
        {text}
      </Text>
      {isFolded && (
        <Touchable onPress={() => setOpen(true)} style={styles.link}>
          <Text variant="label" color="accent">
            {t('people.profile.readMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
