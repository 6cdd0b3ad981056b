export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const PAGE_SIZE = 20;
export const LISTING_LIFETIME = 60 * DAY;
export const FIRST_GEAR_YEAR = 1995;
export const MAX_PHOTOS = 8;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_EDGE = 2048;
export const CODE_LENGTH = 6;

/** The shortest and longest text that each field takes. */
export const TEXT_LENGTH = {
  title: { min: 5, max: 80, oneLine: true },
  description: { max: 2000 },
  brand: { max: 60, oneLine: true },
  model: { max: 60, oneLine: true },
  size: { max: 40, oneLine: true },
  placeName: { min: 1, max: 120, oneLine: true },
  displayName: { min: 2, max: 40, oneLine: true },
  bio: { max: 500 },
  phone: { max: 30 },
  website: { max: 200 },
  message: { max: 2000 },
  note: { max: 500 },
  query: { max: 200 },
  clientId: { min: 1, max: 100 },
};
