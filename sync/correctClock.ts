import { formatClock, getLaterClock, parseClock } from '../data/merge/clocks';
import { listClocks, replaceClocks } from '../data/merge/envelopes';
import { getDeviceState, updateDeviceState } from '../storage/deviceState';
import { envelopes, outbox } from '../storage/tables/coreTables';
import { findTimerRow, putTimerRow } from '../storage/timer/timerQueue';
import { MS_PER_MINUTE } from '../utils/duration';
import type { Clock, EnvelopeClocks } from '../models/envelope';
import type { Context } from '../operations/context';
import type { Transaction } from '../storage/database/types';

/** The server refuses a clock that leads its own by more. */
const MAXIMUM_LEAD_MS = 5 * MS_PER_MINUTE;
/** A smaller difference may be only the response's latency. */
const OFFSET_TOLERANCE_MS = 20_000;

/** Gives each clock after `limitMs` a new one, keeping their order. */
function restampClocks(transaction: Transaction, limitMs: number): void {
  const { orm } = transaction;
  const isAhead = (clock: Clock) => parseClock(clock).timeMs > limitMs;
  const records = orm
    .select()
    .from(envelopes)
    .all()
    .map(({ envelope }) => envelope);
  const timerRow = findTimerRow(transaction);
  const clocks = [
    ...records,
    timerRow?.envelope,
    // A new clock must also exceed the server's value that its edit overwrote.
    timerRow?.baseClocks,
    ...orm
      .select()
      .from(outbox)
      .all()
      .map(({ baseClocks }) => baseClocks),
  ].flatMap((value?: EnvelopeClocks | null) =>
    value ? listClocks(value) : [],
  );

  const lastClock = clocks
    .filter(clock => !isAhead(clock))
    .reduce(
      getLaterClock,
      formatClock({ timeMs: 0, counter: 0, deviceId: '0' }),
    );
  updateDeviceState(transaction, { lastClock });

  const aheadClocks = [...new Set(clocks.filter(isAhead))].sort();
  const replacements = new Map(
    aheadClocks.map(clock => [clock, transaction.createClock()]),
  );
  records
    .filter(envelope => listClocks(envelope).some(isAhead))
    .forEach(envelope =>
      transaction.putEnvelope(replaceClocks(envelope, replacements), {
        isQueued: true,
      }),
    );
  if (timerRow) {
    const envelope = replaceClocks(timerRow.envelope, replacements);
    putTimerRow(transaction, { ...timerRow, envelope, isQueued: true });
  }
}

/**
 * Aligns the clocks of future and unsent edits with the server's time. It runs
 * before a page is merged, so that a clock far ahead wins no conflict.
 */
export function correctClock(
  { database, services }: Context,
  serverTimeMs: number,
): void {
  database.write(transaction => {
    const state = getDeviceState(transaction);
    const clockOffsetMs = serverTimeMs - services.clock.getTimeMs();
    if (Math.abs(clockOffsetMs - state.clockOffsetMs) > OFFSET_TOLERANCE_MS) {
      updateDeviceState(transaction, { clockOffsetMs });
    }
    const limitMs = serverTimeMs + MAXIMUM_LEAD_MS;
    if (parseClock(state.lastClock).timeMs > limitMs) {
      restampClocks(transaction, limitMs);
    }
  });
}
