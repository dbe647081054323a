export const SYNC_ERROR_TEXTS = {
  syncUnreachable: 'Can’t reach your sync server.',
  syncTimeout: 'Your sync server is slow to answer.',
  syncServerFailed: 'Your sync server has a problem.',
  syncServerBusy: 'Your sync server is busy.',
  syncResponseInvalid: 'That address didn’t answer like a sync server.',
  syncRefused: 'Your sync server refused the request (error {status}).',
  syncServerFull: 'Your sync server is out of space.',
  syncKeyLimit: 'This server isn’t accepting anyone new.',
  syncKeyDeleted: 'The server’s copy of your records was deleted.',
  syncKeyMissing: 'This device needs to be paired again.',
  syncAddressInsecure: 'Your sync server needs an https:// address.',
  syncIncomplete: 'Sync couldn’t finish.',
  pairingCodeInvalid:
    'That isn’t a pairing code. On your other device, open Settings, Sync, Pair another device.',
  pairingKeyUnknown:
    'The server doesn’t know that code. Get a new one from your other device.',
  pairingAddressInsecure:
    'That code is for a server without HTTPS, which this app doesn’t use.',
  pairingNotReady:
    'Your other device hasn’t finished its first sync. Wait until it says Synced, then try again.',
  pairingCurrencyDiffers:
    'This device has records in {localCurrency} and the other is in {incomingCurrency}, so they can’t be merged.',
  currencySynced:
    'Your synced devices use {currency}. Turn off sync before switching to {newCurrency}.',
  syncResetDuringTrip:
    'A trip is being recorded. End the trip first, then reset sync.',
  replacedTimerStopped:
    'That timer has stopped. Make the change on its entry instead.',
};
