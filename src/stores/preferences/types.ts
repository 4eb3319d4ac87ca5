import type { Panel, SensorSpecs } from '@domain';

export interface Preferences {
  regionId: string | null;
  marketId: string | null;
  saveToLibrary: boolean;
  libraryDenied: boolean;
  lastSpecs: SensorSpecs | null;
  lastPanel: Omit<Panel, 'id'> | null;
}
