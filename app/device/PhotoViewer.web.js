import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { CachedImage } from './CachedImage';
import { PhotoViewerBar, ViewerButton } from './PhotoViewerBar';

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

function Pages({
  photos,
  index = 0,
  onClose,
  closeLabel,
  previousLabel,
  nextLabel,
}) {
  const { width, height } = useWindowDimensions();
  const [shown, setShown] = useState(index);
  const strip = useRef(null);
  const turn = step => strip.current.scrollTo({ x: (shown + step) * width });

  useLayoutEffect(() => {
    strip.current.scrollTo({ x: index * window.innerWidth, animated: false });
  }, [index]);
  useEffect(() => {
    const onKey = event => {
      if (event.key in KEY_STEPS) {
        event.preventDefault();
        turn(KEY_STEPS[event.key]);
      }
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });

  return (
    <View style={styles.backdrop}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setShown(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map(photo => (
          <CachedImage
            key={photo.uri}
            {...photo}
            resizeMode="contain"
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      <View style={styles.bar}>
        <PhotoViewerBar
          index={shown}
          count={photos.length}
          onClose={onClose}
          closeLabel={closeLabel}
        />
      </View>
      {previousLabel && shown > 0 && (
        <View style={[styles.arrow, styles.previous]}>
          <ViewerButton
            icon="chevron-back"
            label={previousLabel}
            onPress={() => turn(-1)}
          />
        </View>
      )}
      {nextLabel && shown < photos.length - 1 && (
        <View style={[styles.arrow, styles.next]}>
          <ViewerButton
            icon="chevron-forward"
            label={nextLabel}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}

export function PhotoViewer({ visible, ...props }) {
  return visible ? (
    <Modal visible onRequestClose={props.onClose}>
      <Pages {...props} />
    </Modal>
  ) : null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  arrow: { position: 'absolute', top: '50%', marginTop: -22 },
  previous: { left: 12 },
  next: { right: 12 },
});
