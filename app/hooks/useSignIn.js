import { useMutation } from '@tanstack/react-query';
import { api } from '../service/api';
import { send } from '../service/http';
import { endSession, startSession } from '../service/session';

const post = (url, data) => send({ method: 'post', url, data });

async function signIn(url, data) {
  const reply = await post(url, data);
  await startSession(reply);
  return reply.user;
}

async function requestCode(email) {
  try {
    return { email, ...(await post('/auth/code/request', { email })) };
  } catch (error) {
    if (error.code !== 'limit' || !error.retryAt) {
      throw error;
    }
    // The code sent before may still be good, so the user goes on to enter it.
    return { email, resendAt: error.retryAt, notice: error.message };
  }
}

export const useRequestCode = () => useMutation({ mutationFn: requestCode });

export const useVerifyCode = () =>
  useMutation({ mutationFn: entry => signIn('/auth/code/verify', entry) });

export const useSocialSignIn = () =>
  useMutation({ mutationFn: proof => signIn('/auth/social', proof) });

export const useSignOut = () =>
  useMutation({
    // With no network the device still forgets the sign-in.
    mutationFn: () => api.post('/auth/sign-out').catch(() => {}),
    onSuccess: () => endSession(),
  });
