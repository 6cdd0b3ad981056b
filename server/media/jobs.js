import { HOUR } from '../../rules/limits.js';
import { fileNamesOf } from './photoStore.js';
import { discardLooseUploads } from './uploads.js';

export default {
  discardLooseUploads: { every: HOUR, run: discardLooseUploads },
  deletePhotoFiles: {
    run: ({ photoStore }, { key }) =>
      Promise.all(Object.values(fileNamesOf(key)).map(photoStore.remove)),
  },
};
