import type { PanelDetails, SensorSpecs } from '@domain';

export interface Preferences {
  regionId: string | null;
  marketId: string | null;
  saveToLibrary: boolean;
  libraryDenied: boolean;
  lastSpecs: SensorSpecs | null;
  lastPanel: PanelDetails | null;
}
