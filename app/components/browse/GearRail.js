import { FlatList, View } from 'react-native';
import { ListingCard, Text } from '../shared';
import useStyles from './GearRail.styles';

/** Listing cards that scroll sideways under a heading. */
export default function GearRail({ title, listings, onEndReached }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <FlatList
        horizontal
        data={listings}
        renderItem={({ item }) => (
          <ListingCard listing={item} style={styles.card} />
        )}
        onEndReached={onEndReached}
        showsHorizontalScrollIndicator={false}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}
