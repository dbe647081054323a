import {
  DEFAULT_XERO_OPTIONS,
  xeroOptionsSchema,
} from '../../data/exports/xeroOptions';

import type { XeroOptions } from '../../data/exports/types';
import type { Context } from '../context';

/** The key in device storage, and the name under which `database.changes` reports it. */
export const XERO_OPTIONS = 'xeroOptions';

export async function loadXeroOptions({
  services,
}: Context): Promise<XeroOptions> {
  const json = await services.deviceStorage.getItem(XERO_OPTIONS);
  return json
    ? xeroOptionsSchema.parse(JSON.parse(json))
    : DEFAULT_XERO_OPTIONS;
}

export async function saveXeroOptions(
  { database, services }: Context,
  options: XeroOptions,
): Promise<void> {
  await services.deviceStorage.setItem(XERO_OPTIONS, JSON.stringify(options));
  database.changes.emit([XERO_OPTIONS]);
}
