export const FINANCE_ERROR_TEXTS = {
  currentLocationDenied: 'Straight Time isn’t allowed to use your location.',
  currentLocationUnavailable: 'Check that location is on, then try again.',
};
