import { z } from 'zod';
import { SYNC_ERROR_TEXTS } from '../errors/syncErrorTexts';
import { isAddressAllowed, parseServerAddress } from './serverAddress';
import type { SyncCredentials } from '../../models/sync';

// Not a `straighttime://` link, so that no web page can start a pairing.
const CODE_PREFIX = 'straighttime-sync:';
const CODE_PATTERN = new RegExp(`^${CODE_PREFIX}([\\w-]{32,128})@(.+)$`);

export function formatPairingCode({ address, key }: SyncCredentials): string {
  return `${CODE_PREFIX}${key}@${address}`;
}

/** Ignores the spaces and line breaks that a message app may have added. */
function parsePairingCode(text: string): SyncCredentials | null {
  const [, key, addressText = ''] =
    CODE_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  const address = parseServerAddress(addressText);
  return key && address ? { address, key } : null;
}

export function createPairingSchema(isDevelopmentBuild: boolean) {
  return z.object({
    code: z
      .string()
      .transform(parsePairingCode)
      .pipe(
        z
          .object(
            { address: z.string(), key: z.string() },
            SYNC_ERROR_TEXTS.pairingCodeInvalid,
          )
          .refine(
            ({ address }) => isAddressAllowed(address, isDevelopmentBuild),
            SYNC_ERROR_TEXTS.pairingAddressInsecure,
          ),
      ),
  });
}
