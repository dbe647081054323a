import { getPurchaseStatus } from '../operations/purchase/getPurchaseStatus';
import {
  buyUnlock,
  restoreUnlock,
} from '../operations/purchase/purchaseUnlock';
import { PURCHASE_STATUS } from '../operations/purchase/refreshEntitlement';
import { api } from './api';
import { defineAsyncQuery, defineMutation } from './defineEndpoints';

export const {
  useGetPurchaseStatusQuery,
  useBuyUnlockMutation,
  useRestoreUnlockMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getPurchaseStatus: build.query(
      defineAsyncQuery([PURCHASE_STATUS, 'entitlement'], async context =>
        getPurchaseStatus(context),
      ),
    ),
    buyUnlock: build.mutation(defineMutation(buyUnlock)),
    restoreUnlock: build.mutation(defineMutation(restoreUnlock)),
  }),
});
