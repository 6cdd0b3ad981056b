import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '../config/i18n';
import { accountKey } from '../context/persistedStore';
import { currentUserId } from '../context/session';
import { api } from '../service/api';
import { discardDraftsOf } from '../service/drafts';
import { discardOutboxOf } from '../service/outboxStorage';
import { endSession } from '../service/session';
import { useMe, useUpdateMe } from './useMe';

async function deleteAccount() {
  const userId = currentUserId();
  const prefix = accountKey(userId, '');
  await api.delete('/me');
  await endSession();
  await discardDraftsOf(userId);
  await discardOutboxOf(userId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
}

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
