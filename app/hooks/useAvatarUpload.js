import { useMutation } from '@tanstack/react-query';
import { deletePhoto } from '../device/photos';
import { uploadPhoto } from '../service/uploadPhoto';

/** A mutation that uploads a picked photo and removes its copy from the device. */
export const useAvatarUpload = () =>
  useMutation({
    mutationFn: ({ path }) =>
      uploadPhoto(path).finally(() => deletePhoto(path)),
  });
