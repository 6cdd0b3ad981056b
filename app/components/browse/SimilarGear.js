import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSimilarGear } from '../../hooks/useSimilarGear';
import { ListingCard, Text } from '../shared';
import useStyles from './SimilarGear.styles';

export default function SimilarGear({ listing }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const similar = useSimilarGear(listing);
  if (similar.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={t('browse.similar')} style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('browse.similar')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.cards}
      >
        {similar.map(item => (
          <ListingCard key={item.id} listing={item} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
}
