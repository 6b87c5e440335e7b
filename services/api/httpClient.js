import axios from 'axios';
import { AppError } from '../errors.js';

const DEFAULT_TIMEOUT_MS = 20_000;

/** A request for bytes receives its error as bytes too. */
function readErrorBody({ data, headers, config }) {
  const isEncodedJson =
    config.responseType === 'arraybuffer' && headers['content-type']?.includes('json');
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function createHttpClient({ apiUrl, appUrl, onUnreachable }) {
  const unauthorizedListeners = new Set();
  let token = null;

  function convertError(error, requestToken) {
    const body = error.response && readErrorBody(error.response);
    if (!body?.error) {
      onUnreachable();
      return new AppError(error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
    }
    const { code, message, fields } = body.error;
    // A late 401 for an earlier session must not end the current one.
    if (code === 'unauthorized' && token && requestToken === token) {
      unauthorizedListeners.forEach((listener) => listener());
    }
    return new AppError(code, {
      userMessage: message,
      status: error.response.status,
      fields,
      body,
    });
  }

  return {
    setToken(newToken) {
      token = newToken;
    },

    /** Calls `listener` when the server refuses the session. Returns an unsubscribe function. */
    onUnauthorized(listener) {
      unauthorizedListeners.add(listener);
      return () => {
        unauthorizedListeners.delete(listener);
      };
    },

    /**
     * Resolves with the response body or rejects with an AppError.
     *
     * @param {import('axios').AxiosRequestConfig} [config] Such as `data`, `params` or `signal`.
     */
    async sendRequest(method, path, { headers, ...config } = {}) {
      const requestToken = token;
      try {
        const response = await axios.request({
          method,
          url: `${apiUrl}${path}`,
          timeout: DEFAULT_TIMEOUT_MS,
          headers: { Authorization: token && `Bearer ${token}`, 'X-App-Url': appUrl, ...headers },
          ...config,
        });
        return response.data;
      } catch (error) {
        throw axios.isCancel(error) ? error : convertError(error, requestToken);
      }
    },
  };
}
