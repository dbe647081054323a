import type { Purchases } from '../../../models/services/transferServices';

type StoreState = {
  isUnlockedOnDevice: boolean;
  /** Whether the store account owns the unlock, which `restore` finds. */
  isOwned: boolean;
  buyOutcome: 'purchased' | 'cancelled' | 'failed';
  isReachable: boolean;
};

export type FakePurchases = Purchases & {
  setState: (fields: Partial<StoreState>) => void;
};

/** Starts unlocked. */
export function createFakePurchases(): FakePurchases {
  const state: StoreState = {
    isUnlockedOnDevice: true,
    isOwned: false,
    buyOutcome: 'purchased',
    isReachable: true,
  };

  function assertReachable(): void {
    if (!state.isReachable) {
      throw new Error('the store is unreachable');
    }
  }

  return {
    setState: fields => {
      Object.assign(state, fields);
    },
    isUnlocked: async () => {
      assertReachable();
      return state.isUnlockedOnDevice;
    },
    buy: async () => {
      assertReachable();
      if (state.buyOutcome === 'failed') {
        throw new Error('the payment was declined');
      }
      if (state.buyOutcome === 'purchased') {
        Object.assign(state, { isOwned: true, isUnlockedOnDevice: true });
      }
      return state.buyOutcome;
    },
    restore: async () => {
      assertReachable();
      state.isUnlockedOnDevice = state.isOwned;
      return state.isOwned;
    },
  };
}
