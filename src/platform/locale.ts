export interface DeviceLocale {
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegionCode(): string;
}
