import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../shared';
import useStyles from './ProfileSummary.styles';

/** Tells the user how others can reach them, and leads to changing it. */
export default function ContactLine({ me: { phone, showPhone, website } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ways = [
    'messages',
    phone && (showPhone ? 'phone' : 'hiddenPhone'),
    website && 'website',
  ].filter(Boolean);
  return (
    <Touchable
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.link}
    >
      <Icon name="chatbubble-ellipses-outline" size={16} color="muted" />
      <Text variant="caption" style={styles.texts}>
        {t('people.own.contact', {
          ways: ways.map(way => t(`people.own.way.${way}`)).join(' · '),
        })}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}
