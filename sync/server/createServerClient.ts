import type { z } from 'zod';
import { AppError } from '../../data/errors/AppError';
import { envelopeSchema } from '../../models/envelope';
import { getMediaType } from '../../operations/media';
import {
  healthSchema,
  keyStatusSchema,
  mediaIdListSchema,
  pullResponseSchema,
  pushResponseSchema,
  timerResponseSchema,
} from './responseSchemas';
import { parseBody, sendRequest } from './sendRequest';
import type { Http, HttpRequest } from '../../models/services/http';
import type { ServerSchemas, SyncCredentials } from '../../models/sync';
import type { MediaTransfer } from '../../storage/sync/mediaTransfers';

const TIMEOUT_MS = 15_000;
/** A file cannot be paged, and may have 25 MiB. */
const MEDIA_TIMEOUT_MS = 120_000;

/** Throws unless a sync server answers at `address`. Sends no key. */
export async function checkServer(http: Http, address: string): Promise<void> {
  const { body } = await sendRequest(http, {
    method: 'GET',
    url: `${address}/health`,
    responseType: 'text',
    timeoutMs: TIMEOUT_MS,
  });
  parseBody(body, healthSchema);
}

export function createServerClient(
  http: Http,
  { address, key }: SyncCredentials,
) {
  const send = (
    method: HttpRequest['method'],
    path: string,
    options: Partial<HttpRequest> = {},
  ) =>
    sendRequest(http, {
      method,
      url: address + path,
      responseType: 'text',
      timeoutMs: TIMEOUT_MS,
      ...options,
      headers: { Authorization: `Bearer ${key}`, ...options.headers },
    });

  async function sendJson<Body>(
    method: HttpRequest['method'],
    path: string,
    schema: z.ZodType<Body>,
    payload?: object,
  ): Promise<Body> {
    const options = payload && {
      body: JSON.stringify(payload),
      headers: { 'Content-Type': 'application/json' },
    };
    return parseBody((await send(method, path, options)).body, schema);
  }

  return {
    registerKey: () => sendJson('POST', '/keys', keyStatusSchema, { key }),
    getKeyStatus: () => sendJson('GET', '/keys/current', keyStatusSchema),
    deleteKey: () => send('DELETE', '/keys/current'),
    getRecord: (collection: string, id: string) =>
      sendJson('GET', `/sync/records/${collection}/${id}`, envelopeSchema),
    pullRecords: (query: Record<'since' | 'acknowledgement' | 'limit', string>) =>
      sendJson(
        'GET',
        `/sync/pull?${new URLSearchParams(query)}`,
        pullResponseSchema,
      ),
    pushRecords: (request: ServerSchemas['PushRequest']) =>
      sendJson('POST', '/sync/push', pushResponseSchema, request),
    putTimer: (request: ServerSchemas['TimerRequest']) =>
      sendJson('PUT', '/timer', timerResponseSchema, request),
    listMissingMedia: (mediaIds: string[]) =>
      sendJson('POST', '/media/missing', mediaIdListSchema, { mediaIds }),
    uploadMedia: (
      { mediaId, collection, recordId }: MediaTransfer,
      bytes: Uint8Array,
    ) =>
      send(
        'PUT',
        `/media/${mediaId}?${new URLSearchParams({ collection, recordId })}`,
        {
          body: bytes,
          headers: { 'Content-Type': getMediaType(mediaId) },
          timeoutMs: MEDIA_TIMEOUT_MS,
        },
      ),
    downloadMedia: async (mediaId: string) => {
      const { headers, body } = await send('GET', `/media/${mediaId}`, {
        responseType: 'bytes',
        timeoutMs: MEDIA_TIMEOUT_MS,
      });
      if (headers['content-type'] !== getMediaType(mediaId)) {
        throw new AppError(
          'syncResponseInvalid',
          `media ${mediaId} has content type ${headers['content-type']}`,
        );
      }
      return body;
    },
  };
}

export type ServerClient = ReturnType<typeof createServerClient>;
