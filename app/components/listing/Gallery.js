import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/theme';
import { PhotoViewer } from '../../device/PhotoViewer';
import { absoluteUrl } from '../../hooks/useMediaUrl';
import { Badge, GearIcon, Photo, Touchable } from '../shared';
import useStyles from './Gallery.styles';

const PHOTO_SHAPE = 3 / 4;
const MOST_OF_WINDOW = 0.5;

function Carousel({ photos, width, height }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [page, setPage] = useState(0);
  const [viewing, setViewing] = useState(null);
  const count = photos.length;

  const renderPhoto = ({ item, index }) => (
    <Touchable
      aria-label={t('listing.photo', { number: index + 1, count })}
      onPress={() => setViewing(index)}
      style={{ width, height }}
    >
      <Photo url={item.thumbUrl} style={StyleSheet.absoluteFill} />
      {/* It covers the thumbnail as it arrives, and only the one in view is fetched. */}
      {index === page && (
        <Photo url={item.url} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={photo => photo.key}
        renderItem={renderPhoto}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          const nearest = Math.round(nativeEvent.contentOffset.x / width);
          setPage(Math.min(count - 1, Math.max(0, nearest)));
        }}
      />
      {count > 1 && (
        <Badge
          round
          tone="scrim"
          label={`${page + 1} / ${count}`}
          style={styles.counter}
        />
      )}
      <PhotoViewer
        visible={viewing !== null}
        index={viewing ?? 0}
        photos={photos.map(photo => ({ uri: absoluteUrl(photo.url) }))}
        onClose={() => setViewing(null)}
        closeLabel={t('common.close')}
        previousLabel={t('listing.previousPhoto')}
        nextLabel={t('listing.nextPhoto')}
      />
    </View>
  );
}

/** The photos to swipe through, or for a listing without any its category's icon. */
export default function Gallery({ listing: { photos, category } }) {
  const styles = useStyles();
  const { size } = useTheme();
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.content);
  const height = Math.min(width * PHOTO_SHAPE, window.height * MOST_OF_WINDOW);
  return photos.length > 0 ? (
    <View style={styles.frame}>
      <Carousel
        // Other photos start again at the first.
        key={photos.map(photo => photo.key).join()}
        photos={photos}
        width={width}
        height={height + top}
      />
    </View>
  ) : (
    <View style={[styles.drawn, { paddingTop: top }]}>
      <View style={styles.icon}>
        <GearIcon category={category} size={104} />
      </View>
    </View>
  );
}
