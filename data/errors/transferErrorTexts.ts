export const TRANSFER_ERROR_TEXTS = {
  purchaseRequired:
    'Your free period has ended. Unlock Straight Time in Settings to add new entries and invoices.',
  purchaseFailed:
    'The store couldn’t complete the purchase. Check your connection and payment method, then try again.',
  storeUnreachable:
    'The store didn’t answer. Check your connection and try again.',
};
