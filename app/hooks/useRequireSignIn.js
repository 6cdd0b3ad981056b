import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSessionStore } from '../context/session';

let waiting = null;

/** Gives `requireSignIn(action?)`, which runs the action now or once signed in. */
export function useRequireSignIn() {
  const navigation = useNavigation();
  return useCallback(
    action => {
      const { user } = useSessionStore.getState();
      if (user?.displayName) {
        action?.();
        return;
      }
      waiting = action;
      navigation.navigate(user ? 'FirstRun' : 'SignIn');
    },
    [navigation],
  );
}

/** For the sign-in screens: gives `carryOn(user)`, which leads to the next step or back. */
export function useCarryOn() {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') {
          waiting = null;
        }
      }),
    [navigation],
  );
  return user => {
    if (!user.displayName) {
      navigation.replace('FirstRun');
      return;
    }
    const action = waiting;
    waiting = null;
    navigation.goBack();
    action?.();
  };
}
