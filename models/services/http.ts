export type HttpRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  responseType: 'text' | 'bytes';
  timeoutMs: number;
};

export type HttpResult =
  | {
      outcome: 'response';
      status: number;
      /** Names are lowercase. */
      headers: Record<string, string>;
      body: string | Uint8Array;
    }
  | { outcome: 'timeout' | 'unreachable' };

export type Http = {
  /** Resolves for every status and for network failures. */
  send: (request: HttpRequest) => Promise<HttpResult>;
};
