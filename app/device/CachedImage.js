import FastImage from 'react-native-fast-image';

/** A photo that is kept on disk. Without a label it is decoration. */
export function CachedImage({
  uri,
  headers,
  style,
  resizeMode = 'cover',
  accessibilityLabel,
}) {
  return (
    <FastImage
      source={uri ? { uri, headers } : undefined}
      style={style}
      resizeMode={resizeMode}
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
    />
  );
}

/** Among the cached photos are those of private messages. */
export const clearImageCache = () => FastImage.clearDiskCache();
