export interface SearchFilter {
  /** Part of a shop name, a serial, or a MAC in any spelling. */
  query: string;
  regionId?: string;
  marketId?: string;
  noSensor?: boolean;
  noConsent?: boolean;
}
