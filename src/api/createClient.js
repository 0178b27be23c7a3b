import axios, { create, getAdapter } from 'axios';
import { SECOND } from '#rules/time.js';
import { ApiError, unanswered } from './ApiError.js';
import { guardedAdapter } from './guardedAdapter.js';

const bodyOrError = ({ status, data, headers, config }) => {
  const isBodiless = config.method === 'head' || status === 204;
  if (!isBodiless && (typeof data !== 'object' || data === null)) throw unanswered('The reply was cut off.');
  if (status < 300) return data;
  throw new ApiError({
    message: 'The server could not do that. Try again soon.',
    ...data,
    status,
    retryAfterMs: (Number(headers['retry-after']) || 0) * SECOND,
  });
};

/**
 * An axios client whose calls give the reply's body or throw an ApiError. With `credentials` it signs each
 * request, and after a 401 sends it once more with a fresh token.
 */
export const createClient = ({ baseURL, adapter = axios.defaults.adapter, credentials, line, timers }) => {
  const client = create({
    baseURL,
    proxy: false,
    validateStatus: null,
    adapter: guardedAdapter(getAdapter(adapter), { line, timers }),
  });

  if (credentials) {
    client.interceptors.request.use(async (config) => {
      config.accessToken = await credentials.accessToken();
      config.headers.set('Authorization', `Bearer ${config.accessToken}`);
      return config;
    });
  }

  client.interceptors.response.use((response) => {
    const { status, config } = response;
    if (status !== 401 || !credentials || config.isResent) return bodyOrError(response);
    credentials.discard(config.accessToken);
    return client.request({ ...config, adapter: undefined, isResent: true });
  });

  return client;
};
