import { useEffect, useState } from 'react';
import { photoUri } from '../device/photos';
import { absoluteUrl } from '../service/http';

/** Where to draw a photo from, be it on the device (`path`) or on the server (`thumbUrl`). */
export function usePhotoUri({ path, thumbUrl } = {}) {
  const [uri, setUri] = useState();
  useEffect(() => {
    if (path) {
      photoUri(path).then(setUri, console.warn);
    }
  }, [path]);
  return path ? uri : absoluteUrl(thumbUrl);
}
