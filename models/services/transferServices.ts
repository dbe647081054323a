/** The one-time unlock, sold through an app store's billing. */
export type Purchases = {
  /** Rejects when the store cannot tell. */
  isUnlocked: () => Promise<boolean>;
  /** Shows the store's payment sheet. Rejects when the payment fails. */
  buy: () => Promise<'purchased' | 'cancelled'>;
  /** Resolves to whether the user's store account has bought the unlock. */
  restore: () => Promise<boolean>;
};

/** A copy of the chosen file in the app's cache. */
export type PickedDocument = { uri: string; name: string };

export type TransferServices = {
  /** `null` in a build with no billing adapter, which never locks. */
  purchases: Purchases | null;
  /** Resolves to `null` when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
};
