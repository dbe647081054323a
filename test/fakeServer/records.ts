import { parseClock } from '../../data/merge/clocks';
import {
  getLatestClock,
  isSameVersion,
  mergeEnvelopes,
} from '../../data/merge/envelopes';
import { envelopeSchema } from '../../models/envelope';
import { sortBy } from '../../utils/collections';
import { formatCheckpoint, getSequence, verifyCheckpoints } from './keyStore';
import type { KeyStore } from './keyStore';
import type { EnvelopeClocks } from '../../models/envelope';
import type { ServerSchemas } from '../../models/sync';

const MAXIMUM_LEAD_MS = 300_000;
const MAXIMUM_RECORD_LENGTH = 2 * 1024 * 1024;
const ID_PATTERN = /^[\w:-]{1,128}$/;

type Rejection = ServerSchemas['Rejection'];

export function isClockAhead(
  clocks: EnvelopeClocks,
  serverTime: number,
): boolean {
  return (
    parseClock(getLatestClock(clocks)).timeMs > serverTime + MAXIMUM_LEAD_MS
  );
}

export function pushRecords(
  store: KeyStore,
  request: ServerSchemas['PushRequest'],
  serverTime: number,
): ServerSchemas['PushResponse'] {
  const { deviceId, cursor, acknowledgement } = request;
  verifyCheckpoints(store, cursor, acknowledgement);
  store.deviceIds.add(deviceId);
  const token = crypto.randomUUID().slice(0, 8);
  let isUpToDate = cursor === formatCheckpoint(store);

  function storeRecord(value: unknown): Rejection['code'] | null {
    const record = envelopeSchema.safeParse(value).data;
    if (!record || !ID_PATTERN.test(record.id)) {
      return 'invalid';
    }
    if (isClockAhead(record, serverTime)) {
      return 'clock_ahead';
    }
    const name = `${record.collection}/${record.id}`;
    const row = store.records.get(name);
    if (row && isSameVersion(row.envelope, record)) {
      return null;
    }
    if (
      row &&
      row.sequence > getSequence(cursor) &&
      row.deviceId !== deviceId
    ) {
      return 'stale';
    }
    const envelope = mergeEnvelopes(row?.envelope ?? record, record);
    if (JSON.stringify(envelope).length > MAXIMUM_RECORD_LENGTH) {
      return 'too_large';
    }
    if (!row || !isSameVersion(envelope, row.envelope)) {
      const sequence = store.tokens.push(token) - 1;
      store.records.set(name, { envelope, sequence, deviceId });
      isUpToDate &&= isSameVersion(envelope, record);
    }
    return null;
  }

  const rejections = request.records.flatMap((record, index) => {
    const code = storeRecord(record);
    const { collection = null, id = null } = record as Partial<typeof record>;
    return code ? [{ index, collection, id, code, message: code }] : [];
  });
  const head = formatCheckpoint(store);
  return {
    cursor: isUpToDate ? head : cursor,
    acknowledgement: head,
    rejections,
    serverTime,
  };
}

export function pullRecords(
  store: KeyStore,
  query: URLSearchParams,
  serverTime: number,
): ServerSchemas['PullResponse'] {
  const since = query.get('since') ?? '0';
  verifyCheckpoints(store, since, query.get('acknowledgement') ?? '0');
  const rows = sortBy(store.records.values(), row => row.sequence).filter(
    row => row.sequence > getSequence(since),
  );
  const page = rows.slice(0, Number(query.get('limit') ?? 1000));
  const head = formatCheckpoint(store);
  const cursor =
    page.length < rows.length
      ? formatCheckpoint(store, page.at(-1)?.sequence)
      : head;
  return {
    records: page.map(row => row.envelope),
    cursor,
    remainingCount: getSequence(head) - getSequence(cursor),
    timer: store.runningTimer,
    serverTime,
  };
}
