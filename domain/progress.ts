import type { Market, Region } from './api/records';

export interface Totals {
  shops: number;
  withSensor: number;
  withConsent: number;
}

export interface RegionProgress {
  region: Region;
  totals: Totals;
  markets: { market: Market; totals: Totals }[];
}

/** Rounded down, so that 100% means every shop. */
export const percentWithSensor = ({ shops, withSensor }: Totals): number =>
  shops === 0 ? 0 : Math.floor((withSensor * 100) / shops);
