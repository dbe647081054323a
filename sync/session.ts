import { getDeviceState } from '../storage/deviceState';
import { findSyncState } from '../storage/sync/syncState';
import type { ServerClient } from './server/createServerClient';
import type { Context } from '../operations/context';
import type { Reader } from '../storage/database/types';
import type { SyncState } from '../storage/sync/syncState';

/** The first parameter of each step of one sync. */
export type Session = Context & {
  sessionId: string;
  server: ServerClient;
  /** Records per push and per pull. */
  pageSize: number;
};

/** Returns `null` while sync is off or paused. */
export function findActiveSyncState(reader: Reader): SyncState | null {
  const state = findSyncState(reader);
  return state && !getDeviceState(reader).isPaused ? state : null;
}

/**
 * Each step calls this before it sends a request or applies a response, because
 * the user can turn off, reset or pair sync while a request is in flight.
 */
export function getSessionState({ database, sessionId }: Session): SyncState {
  const state = findSyncState(database);
  if (state?.sessionId !== sessionId) {
    throw new Error(`session ${sessionId} has ended`);
  }
  return state;
}
