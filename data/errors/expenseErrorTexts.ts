export const EXPENSE_ERROR_TEXTS = {
  cameraDenied:
    'The camera is off for Straight Time. Turn it on in your device’s settings, or choose a photo.',
  receiptImageInvalid: 'That photo couldn’t be opened. Try another one.',
  tripAlreadyRecording: 'A trip is already being recorded. End it first.',
  tripPaused: 'Sync was reset. Close and reopen the app to start a trip.',
  tripLocationDenied:
    'Location is off for Straight Time. Turn it on in your device’s settings, or type the miles in.',
  tripLocationDisabled:
    'Location is turned off on this device. Turn it on, or type the miles in.',
  mileageRateMissing: 'Add a rate per mile first, under Settings.',
  mileageRateDuplicate: 'Another rate already starts on that date.',
  perDiemAddressMissing:
    'New rates come from your own server. Add its address first.',
  perDiemAddressInsecure:
    'Your server needs an https:// address. Your current rates are still in use.',
  perDiemServerUnreachable:
    'Your server didn’t answer. Check your connection and its address. Your current rates are still in use.',
  perDiemServerRefused:
    'Your server had no rates to send (error {status}). Your current rates are still in use.',
  perDiemFileInvalid:
    'Your server sent a rate file that this version can’t use. Your current rates are still in use.',
};
