export const PHASES = ['single', 'three'] as const;
export type Phase = (typeof PHASES)[number];

export interface SensorSpecs {
  ratedVoltageV: number;
  ratedCurrentA: number;
  phase: Phase;
}

export type Supply = Pick<SensorSpecs, 'ratedVoltageV' | 'phase'>;

export const VOLTAGE_RANGE = { min: 100, max: 480 } as const;
export const CURRENT_RANGE = { min: 1, max: 400 } as const;

export const DEFAULT_SUPPLY: Supply = { ratedVoltageV: 220, phase: 'single' };

export const STANDARD_VOLTAGES: readonly number[] = [
  100, 110, 120, 127, 200, 208, 220, 230, 240, 277, 380, 400, 415, 440, 460, 480,
];

export const STANDARD_CURRENTS: readonly number[] = [
  1, 2, 3, 4, 5, 6, 8, 10, 13, 15, 16, 20, 25, 30, 32, 40, 50, 60, 63, 75, 80, 100, 125, 150, 160, 175, 200, 225, 250,
  300, 315, 350, 400,
];

export const COMMON_SUPPLIES: readonly Supply[] = [DEFAULT_SUPPLY, { ratedVoltageV: 380, phase: 'three' }];

export const COMMON_CURRENTS: readonly number[] = [15, 20, 30, 40, 50, 60, 75, 100];

/** In kVA, to one decimal. Three-phase voltage is line to line, hence √3. */
export function apparentPower({ ratedVoltageV, ratedCurrentA, phase }: SensorSpecs): number {
  // Whole tenths of an ampere keep an exact half from being rounded down by binary error.
  const tenthsOfVa = ratedVoltageV * Math.round(ratedCurrentA * 10) * (phase === 'three' ? Math.sqrt(3) : 1);
  return Math.round(tenthsOfVa / 1000) / 10;
}
