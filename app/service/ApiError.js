import { i18n } from '../config/i18n';

/** Every failed request, with a `message` that can be shown as it is. */
export class ApiError extends Error {
  constructor({ code, message, fields, retryAt, status }) {
    super(message ?? i18n.t(`common.failure.${code}`));
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.retryAt = retryAt;
    this.status = status;
    this.isRetryable = code === 'offline' || code === 'unavailable';
  }

  static fromResponse(response) {
    if (!response?.status) {
      return new ApiError({ code: 'offline' });
    }
    const { status, data } = response;
    // A reply with no code came from a proxy or a Wi-Fi portal, not from us.
    return status >= 500 || !data?.code
      ? new ApiError({ code: 'unavailable', status })
      : new ApiError({ ...data, status });
  }
}
