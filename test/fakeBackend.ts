import { createEmitter } from '../utils/createEmitter';
import {
  copyKeyStore,
  createKeyStore,
  FakeServerError,
} from './fakeServer/keyStore';
import { routeRequest } from './fakeServer/routeRequest';
import { updateTimer } from './fakeServer/timers';
import type { KeyStore } from './fakeServer/keyStore';
import type { Http, HttpRequest, HttpResult } from '../models/services/http';
import type { SyncServices } from '../models/services/syncServices';
import type { ServerSchemas } from '../models/sync';

export const FAKE_SERVER_ADDRESS = 'https://sync.example.com';

/** Stands between a device and the server. `forward` lets the server handle the request. */
export type Interceptor = (
  forward: () => HttpResult,
) => HttpResult | Promise<HttpResult>;

export const dropRequest: Interceptor = () => ({ outcome: 'unreachable' });

/** The server handles the request, but the device never learns it. */
export const dropResponse: Interceptor = forward => {
  forward();
  return { outcome: 'timeout' };
};

export function respondWith(
  status: number,
  body: object | string,
  headers: Record<string, string> = {},
): HttpResult {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { outcome: 'response', status, headers, body: text };
}

function waitMs(delayMs: number): Promise<void> {
  return new Promise(resolve => {
    setTimeout(resolve, delayMs);
  });
}

/** An in-memory server that passes the same contract cases as the real one. */
export function createFakeBackend(getTimeMs: () => number) {
  let stores = new Map<string, KeyStore>();
  const signals = createEmitter<{ key: string; deviceId: string }>();

  function handleRequest(request: HttpRequest): HttpResult {
    const serverTime = getTimeMs();
    try {
      return routeRequest(request, { stores, serverTime, signals });
    } catch (error) {
      if (!(error instanceof FakeServerError)) {
        throw error;
      }
      const { status, code, message } = error;
      return respondWith(status, { code, message, serverTime });
    }
  }

  /** One device's network, with its own faults. */
  function createConnection() {
    const requests: HttpRequest[] = [];
    const pendingInterceptors = new Map<string, Interceptor>();
    let interceptor: Interceptor = forward => forward();
    let delayMs = 0;

    const http: Http = {
      send: async request => {
        requests.push(request);
        const route = `${request.method} ${new URL(request.url).pathname}`;
        const intercept = pendingInterceptors.get(route) ?? interceptor;
        pendingInterceptors.delete(route);
        if (delayMs > 0) {
          await waitMs(Math.min(delayMs, request.timeoutMs));
        }
        return delayMs >= request.timeoutMs
          ? { outcome: 'timeout' }
          : intercept(() => handleRequest(request));
      },
    };

    const openSocket: SyncServices['openSocket'] = (_url, handlers) => {
      let unsubscribe = () => {};
      queueMicrotask(handlers.onOpen);
      return {
        send: text => {
          const greeting = JSON.parse(text) as Record<string, string>;
          unsubscribe = signals.subscribe(({ key, deviceId }) => {
            if (key === greeting.key && deviceId !== greeting.deviceId) {
              handlers.onMessage('{"type":"changed"}');
            }
          });
          handlers.onMessage('{"type":"ready"}');
        },
        close: () => unsubscribe(),
      };
    };

    return {
      http,
      openSocket,
      requests,
      setDelayMs: (value: number) => {
        delayMs = value;
      },
      /** Applies to every request until it is called with `null`. */
      interceptAll: (value: Interceptor | null) => {
        interceptor = value ?? (forward => forward());
      },
      clearInterceptors: () => pendingInterceptors.clear(),
      /** `route` is a method and a path, such as `PUT /timer`. */
      interceptNext: (route: string, value: Interceptor) => {
        pendingInterceptors.set(route, value);
      },
    };
  }

  return {
    handleRequest,
    createConnection,
    listKeys: () => [...stores.keys()],
    addKey: (key: string) => stores.set(key, createKeyStore()),
    /** Returns a function that takes the server back to its present state. */
    saveDump: () => {
      const dump = new Map(
        [...stores].map(([key, store]) => [key, copyKeyStore(store)]),
      );
      return () => {
        stores = new Map(
          [...dump].map(([key, store]) => [key, copyKeyStore(store)]),
        );
      };
    },
    /** Starts `timer` under every key, as another device would. */
    startCompetingTimer: (timer: ServerSchemas['SyncTimer']) => {
      stores.forEach((store, key) => {
        updateTimer(store, [], timer);
        signals.emit({ key, deviceId: String(timer.fields.deviceId) });
      });
    },
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
export type FakeConnection = ReturnType<FakeBackend['createConnection']>;
