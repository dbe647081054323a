import { AppError } from '../../data/errors/AppError';
import { saveEntitlement } from '../../storage/purchase/entitlement';

import type { Purchases } from '../../models/services/transferServices';
import type { Context } from '../context';

function getPurchases({ services }: Context): Purchases {
  if (!services.purchases) {
    throw new Error('services.purchases is null: this build has no billing');
  }
  return services.purchases;
}

export async function buyUnlock(
  context: Context,
): Promise<'purchased' | 'cancelled'> {
  const outcome = await getPurchases(context)
    .buy()
    .catch((error: unknown) => {
      throw new AppError('purchaseFailed', `buy failed: ${String(error)}`);
    });
  if (outcome === 'purchased') {
    context.database.write(transaction => saveEntitlement(transaction, true));
  }
  return outcome;
}

export async function restoreUnlock(
  context: Context,
): Promise<'restored' | 'notFound'> {
  const isOwned = await getPurchases(context)
    .restore()
    .catch((error: unknown) => {
      throw new AppError(
        'storeUnreachable',
        `restore failed: ${String(error)}`,
      );
    });
  if (!isOwned) {
    return 'notFound';
  }
  context.database.write(transaction => saveEntitlement(transaction, true));
  return 'restored';
}
