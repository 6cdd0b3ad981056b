import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoveTarget } from './mapCamera';

export function MapView({ ref, style, ...props }) {
  const target = useMoveTarget(ref);
  const [size, setSize] = useState(null);
  const [{ LeafletMap }, setLoaded] = useState({});

  useEffect(() => {
    // Until there is a signal, the frame stays empty and the rest of the screen works.
    const load = () =>
      import('./browserMap/LeafletMap').then(setLoaded, () => {});
    load();
    window.addEventListener('online', load);
    return () => window.removeEventListener('online', load);
  }, []);

  return (
    <View
      style={[styles.frame, style]}
      // A screen that is hidden behind another has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.height > 0 && setSize(layout)
      }
    >
      {LeafletMap && size && (
        <LeafletMap {...props} size={size} target={target} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
