import { useCallback } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { PhotoViewerBar } from './PhotoViewerBar';

/** Full-screen photos to swipe through and pinch. */
export function PhotoViewer({
  photos,
  index = 0,
  visible,
  onClose,
  closeLabel,
}) {
  const count = photos.length;
  const Bar = useCallback(
    ({ imageIndex }) => (
      <PhotoViewerBar
        index={imageIndex}
        count={count}
        onClose={onClose}
        closeLabel={closeLabel}
      />
    ),
    [count, onClose, closeLabel],
  );
  // Left mounted, the library would reopen with its last position in the bar.
  return visible ? (
    <ImageViewing
      visible
      // Android rejects a size request whose headers are undefined.
      images={photos.map(({ uri, headers = {} }) => ({ uri, headers }))}
      imageIndex={index}
      onRequestClose={onClose}
      HeaderComponent={Bar}
    />
  ) : null;
}
