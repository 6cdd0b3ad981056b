import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '../config/i18n';
import { deleteAccount } from '../service/deleteAccount';
import { useMe, useUpdateMe } from './useMe';

export const useDeleteAccount = () =>
  useMutation({ mutationFn: deleteAccount });

/** Mounted once: has the server write e-mails in this device's language. */
export function useKeepLanguage() {
  const language = useMe()?.language;
  const { mutate } = useUpdateMe();
  useEffect(() => {
    if (language && language !== i18n.language) {
      mutate({ language: i18n.language });
    }
  }, [language, mutate]);
}
