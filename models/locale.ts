export type DeviceLocale = {
  /** BCP 47, such as `de-DE`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean;
};
