import { useMutation } from '@tanstack/react-query';
import { deletePhoto, pickPhotos } from '../device/photos';
import { uploadPhoto } from '../service/uploadPhoto';

/** `mutate(source)` picks and uploads one photo. It gives the upload, or null if none was picked. */
export const useAvatarUpload = () =>
  useMutation({
    async mutationFn(source) {
      const [photo] = await pickPhotos({ source, limit: 1 });
      if (!photo) {
        return null;
      }
      try {
        return await uploadPhoto(photo.path);
      } finally {
        await deletePhoto(photo.path);
      }
    },
  });
