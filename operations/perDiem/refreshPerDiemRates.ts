import { AppError } from '../../data/errors/AppError';
import { parsePerDiemFile } from '../../data/perDiem/parsePerDiemFile';
import { isAddressAllowed } from '../../data/sync/serverAddress';
import { replacePerDiemDownload } from '../../storage/perDiem/perDiemFiles';
import { loadDeviceSettings } from '../deviceSettings';
import type { Context } from '../context';

const TIMEOUT_MS = 15_000;

async function downloadRateFile(context: Context): Promise<string> {
  const { serverAddress } = await loadDeviceSettings(context);
  if (!serverAddress) {
    throw new AppError('perDiemAddressMissing', 'serverAddress is not set');
  }
  // A release build can be installed over a development build.
  if (!isAddressAllowed(serverAddress, context.services.isDevelopmentBuild)) {
    throw new AppError(
      'perDiemAddressInsecure',
      `serverAddress must use HTTPS; received ${serverAddress}`,
    );
  }
  const url = `${serverAddress}/per-diem`;
  const result = await context.services.http.send({
    method: 'GET',
    url,
    responseType: 'text',
    timeoutMs: TIMEOUT_MS,
  });
  if (result.outcome !== 'response') {
    throw new AppError(
      'perDiemServerUnreachable',
      `GET ${url} failed with outcome ${result.outcome}`,
    );
  }
  if (result.status !== 200) {
    throw new AppError(
      'perDiemServerRefused',
      `GET ${url} returned status ${result.status}`,
      { status: result.status },
    );
  }
  return String(result.body);
}

/** Keeps the current rates on any failure. */
export async function refreshPerDiemRates(context: Context): Promise<void> {
  const file = parsePerDiemFile(await downloadRateFile(context));
  const downloadedAtMs = context.services.clock.getTimeMs();
  context.database.write(transaction =>
    replacePerDiemDownload(transaction, { downloadedAtMs, file }),
  );
}
