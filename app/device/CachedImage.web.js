import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OBJECT_FIT = {
  cover: 'cover',
  contain: 'contain',
  stretch: 'fill',
  center: 'scale-down',
};
const FILL = { position: 'absolute', width: '100%', height: '100%' };

// An <img> cannot send headers, so a private photo is fetched first.
function useSource(uri, headers) {
  const [fetched, setFetched] = useState({});
  const headerText = headers && JSON.stringify(headers);
  useEffect(() => {
    if (!uri || !headerText) {
      return;
    }
    const request = new AbortController();
    fetch(uri, { headers: JSON.parse(headerText), signal: request.signal })
      .then(reply => (reply.ok ? reply.blob() : Promise.reject(reply)))
      .then(blob => setFetched({ uri, src: URL.createObjectURL(blob) }))
      // As on phones, a photo that fails leaves its frame empty.
      .catch(() => {});
    return () => request.abort();
  }, [uri, headerText]);
  useEffect(() => () => URL.revokeObjectURL(fetched.src), [fetched]);
  return headers ? fetched.uri === uri && fetched.src : uri;
}

export function CachedImage({
  uri,
  headers,
  style,
  resizeMode = 'cover',
  accessibilityLabel = '',
}) {
  const src = useSource(uri, headers);
  return (
    <View style={[styles.frame, style]}>
      {src ? (
        <img
          key={src}
          src={src}
          alt={accessibilityLabel}
          loading="lazy"
          decoding="async"
          draggable={false}
          style={{ ...FILL, objectFit: OBJECT_FIT[resizeMode] }}
          onError={event => (event.currentTarget.style.opacity = 0)}
        />
      ) : null}
    </View>
  );
}

// A page cannot empty the browser's cache.
export const clearImageCache = async () => {};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
