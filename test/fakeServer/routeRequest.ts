import { getMediaType } from '../../operations/media';
import {
  createKeyStore,
  FakeServerError,
  formatCheckpoint,
  verifyCheckpoints,
} from './keyStore';
import { isClockAhead, pullRecords, pushRecords } from './records';
import { updateTimer } from './timers';
import type { KeyStore } from './keyStore';
import type { HttpRequest, HttpResult } from '../../models/services/http';
import type { ServerSchemas } from '../../models/sync';
import type { Emitter } from '../../utils/createEmitter';

type Server = {
  stores: Map<string, KeyStore>;
  serverTime: number;
  signals: Emitter<{ key: string; deviceId: string }>;
};

function createResponse(status: number, body?: object): HttpResult {
  const text = body ? JSON.stringify(body) : '';
  return { outcome: 'response', status, headers: {}, body: text };
}

function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new FakeServerError(404, 'not_found');
  }
  return value;
}

function getStore({ stores }: Server, key: string): KeyStore {
  const store = stores.get(key);
  if (!store) {
    throw new FakeServerError(401, key ? 'key_unknown' : 'key_required');
  }
  if (store.isDeleted) {
    throw new FakeServerError(401, 'key_deleted');
  }
  return store;
}

function getKeyStatus({ deviceIds, records }: KeyStore): object {
  return { deviceCount: deviceIds.size, recordCount: records.size };
}

function registerKey(server: Server, key: string): HttpResult {
  if (!/^[\w-]{32,128}$/.test(key)) {
    throw new FakeServerError(400, 'invalid_request');
  }
  const isNew = !server.stores.has(key);
  if (isNew) {
    server.stores.set(key, createKeyStore());
  }
  return createResponse(isNew ? 201 : 200, getKeyStatus(getStore(server, key)));
}

function putTimer(
  store: KeyStore,
  request: ServerSchemas['TimerRequest'],
  serverTime: number,
): ServerSchemas['TimerResponse'] {
  const { cursor, acknowledgement, stoppedTimerIds, timer } = request;
  if (timer && isClockAhead({ ...timer, deletedAt: null }, serverTime)) {
    throw new FakeServerError(400, 'clock_ahead');
  }
  verifyCheckpoints(store, cursor, acknowledgement);
  const submittedStatus = updateTimer(store, stoppedTimerIds, timer);
  return { timer: store.runningTimer, submittedStatus, serverTime };
}

function routeMedia(
  { media }: KeyStore,
  mediaId: string,
  { method, body }: HttpRequest,
): HttpResult {
  const stored = media.get(mediaId);
  if (method === 'GET') {
    const headers = { 'content-type': getMediaType(mediaId) };
    return {
      outcome: 'response',
      status: 200,
      headers,
      body: requireFound(stored),
    };
  }
  if (stored && String(stored) !== String(body)) {
    throw new FakeServerError(409, 'media_conflict');
  }
  media.set(mediaId, body as Uint8Array);
  return createResponse(stored ? 200 : 201);
}

export function routeRequest(request: HttpRequest, server: Server): HttpResult {
  const { stores, serverTime, signals } = server;
  const { pathname, searchParams } = new URL(request.url);
  const route = `${request.method} ${pathname}`;
  const body = typeof request.body === 'string' ? JSON.parse(request.body) : {};
  if (route === 'GET /health') {
    return createResponse(200, { status: 'ok' });
  }
  if (route === 'POST /keys') {
    return registerKey(server, body.key);
  }
  const key = request.headers?.Authorization?.replace('Bearer ', '') ?? '';
  const store = getStore(server, key);
  const getVersion = () =>
    JSON.stringify([
      formatCheckpoint(store),
      store.runningTimer,
      store.deviceIds.size,
    ]);

  function respondAndSignal(change: () => object): HttpResult {
    const version = getVersion();
    const response = createResponse(200, change());
    if (getVersion() !== version) {
      signals.emit({ key, deviceId: body.deviceId });
    }
    return response;
  }

  switch (route) {
    case 'GET /keys/current':
      return createResponse(200, getKeyStatus(store));
    case 'DELETE /keys/current':
      stores.set(key, { ...createKeyStore(), isDeleted: true });
      signals.emit({ key, deviceId: '' });
      return createResponse(204);
    case 'GET /sync/pull':
      return createResponse(200, pullRecords(store, searchParams, serverTime));
    case 'POST /sync/push':
      return respondAndSignal(() => pushRecords(store, body, serverTime));
    case 'PUT /timer':
      return respondAndSignal(() => putTimer(store, body, serverTime));
    case 'POST /media/missing':
      return createResponse(200, {
        mediaIds: body.mediaIds.filter((id: string) => !store.media.has(id)),
      });
  }
  if (pathname.startsWith('/media/')) {
    return routeMedia(store, pathname.replace('/media/', ''), request);
  }
  const row = store.records.get(pathname.replace('/sync/records/', ''));
  return createResponse(200, requireFound(row).envelope);
}
