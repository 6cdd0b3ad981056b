import axios from 'axios';
import { i18n } from '../config/i18n';
import { serverUrl } from '../config/settings';
import { useConnectionStore } from '../context/connection';
import { ApiError } from './ApiError';

// On a weak signal a request stalls more often than it fails.
const STALLED_AFTER_MS = 12_000;

const client = axios.create({
  timeout: STALLED_AFTER_MS,
  // A filter with several values repeats its name: brand=a&brand=b.
  paramsSerializer: { indexes: null },
});

/** Photo addresses may be relative to the server. */
export const absoluteUrl = url =>
  url?.startsWith('/') ? `${serverUrl()}${url}` : url;

/** Sends one request with no sign-in, and gives the reply's body. */
export async function send(request) {
  try {
    const { data, headers } = await client.request({
      baseURL: serverUrl(),
      ...request,
      headers: { 'Accept-Language': i18n.language, ...request.headers },
    });
    // A Wi-Fi portal answers anything with its own page, and the request never arrived.
    if (headers['content-type']?.startsWith('text/html')) {
      throw new axios.AxiosError('Answered by a web page');
    }
    useConnectionStore.setState({ reachable: true });
    return data;
  } catch (failure) {
    if (!axios.isAxiosError(failure) || axios.isCancel(failure)) {
      throw failure;
    }
    const error = ApiError.fromResponse(failure.response);
    useConnectionStore.setState({ reachable: error.code !== 'offline' });
    throw error;
  }
}
