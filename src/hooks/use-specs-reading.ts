import {
  type Advice,
  adviseOnCurrent,
  adviseOnSupply,
  type CurrentReason,
  readCurrent,
  type Reading,
  readVoltage,
  type SpecsForm,
  type VoltageReason,
} from '@domain';
import { useWatch } from 'react-hook-form';

export interface SpecsReading {
  form: SpecsForm;
  voltage: Reading<number, VoltageReason>;
  current: Reading<number, CurrentReason>;
  /** Undefined while the field cannot be read. */
  ratedVoltageV: number | undefined;
  ratedCurrentA: number | undefined;
  voltageAdvice: Advice[];
  currentAdvice: Advice[];
}

/** What the form's three spec fields say now. The text is read afresh, so a pair follows the phase. */
export function useSpecsReading(): SpecsReading {
  const [voltageText, currentText, phase] = useWatch<SpecsForm, ['voltage', 'current', 'phase']>({
    name: ['voltage', 'current', 'phase'],
  });
  const voltage = readVoltage(voltageText, phase);
  const current = readCurrent(currentText);
  return {
    form: { voltage: voltageText, current: currentText, phase },
    voltage,
    current,
    ratedVoltageV: voltage.ok ? voltage.value : undefined,
    ratedCurrentA: current.ok ? current.value : undefined,
    voltageAdvice: voltage.ok ? adviseOnSupply({ ratedVoltageV: voltage.value, phase }) : [],
    currentAdvice: current.ok ? adviseOnCurrent({ ratedCurrentA: current.value, phase }) : [],
  };
}
