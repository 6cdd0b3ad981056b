import { View } from 'react-native';
import GearIcon from './GearIcon';
import useStyles from './ListingThumb.styles';
import Photo from './Photo';

/** The cover's thumbnail, or the category's icon: a square of `size`, or else 4:3 at full width. */
export default function ListingThumb({ listing, size, style }) {
  const styles = useStyles();
  const cover = listing.photos?.[0];
  return (
    <View
      style={[
        styles.frame,
        size ? [styles.square, { width: size }] : styles.wide,
        !cover && styles.drawn,
        style,
      ]}
    >
      {cover ? (
        <Photo url={cover.thumbUrl} style={styles.photo} />
      ) : (
        <GearIcon category={listing.category} size={size ? size * 0.6 : 58} />
      )}
    </View>
  );
}
