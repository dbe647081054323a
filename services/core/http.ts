import axios, { AxiosError } from 'axios';
import type { Http } from '../../models/services/http';

export const http: Http = {
  send: async ({ method, url, headers, body, responseType, timeoutMs }) => {
    try {
      const response = await axios.request<string | ArrayBuffer>({
        method,
        url,
        headers,
        data: body,
        timeout: timeoutMs,
        responseType: responseType === 'bytes' ? 'arraybuffer' : 'text',
        transformRequest: [],
        validateStatus: null,
        transitional: { clarifyTimeoutError: true },
      });
      const { status, data } = response;
      return {
        outcome: 'response',
        status,
        headers: { ...response.headers } as Record<string, string>,
        body: typeof data === 'string' ? data : new Uint8Array(data),
      };
    } catch (error) {
      if (!(error instanceof AxiosError)) {
        throw error;
      }
      return {
        outcome:
          error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
      };
    }
  },
};
