import { CachedImage } from '../../device/CachedImage';
import { absoluteUrl } from '../../hooks/useMediaUrl';

/** A picture from the server, whose address may be relative. */
export default function Photo({ url, ...props }) {
  return <CachedImage uri={absoluteUrl(url)} {...props} />;
}
