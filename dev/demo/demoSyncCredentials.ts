import type { SyncCredentials } from '../../models/sync';

/** A public key for the development server of `npm run dev`. */
export const DEMO_SYNC_CREDENTIALS: SyncCredentials = {
  address: 'http://127.0.0.1:8000',
  key: 'demo-sync-key-for-development-only',
};
