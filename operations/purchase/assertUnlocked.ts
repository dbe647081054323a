import { AppError } from '../../data/errors/AppError';
import { getPurchaseStatus } from './getPurchaseStatus';

import type { Context } from '../context';

/** Call before creating an entry, a timer or an invoice. Never call it for clock-out. */
export function assertUnlocked(context: Context): void {
  if (getPurchaseStatus(context).state === 'locked') {
    throw new AppError(
      'purchaseRequired',
      'the free period has ended and the unlock is not purchased',
    );
  }
}
