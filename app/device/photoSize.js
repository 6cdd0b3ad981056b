const MAX_EDGE = 2048;
export const MAX_BYTES = 5_000_000;
export const JPEG_QUALITY = 0.82;

/** The size that a picture is stored at: within the limit, never enlarged. */
export function storedSize({ width, height }) {
  const scale = Math.min(1, MAX_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
