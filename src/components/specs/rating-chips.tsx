import { COMMON_CURRENTS, COMMON_SUPPLIES, specsToForm, STANDARD_CURRENTS } from '@domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Columns } from '@/components/common/columns';
import { RepeatButton } from '@/components/common/repeat-button';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePreferences } from '@/hooks/use-phone';
import { useFillFields } from '@/hooks/use-registration-fields';
import type { SpecsReading } from '@/hooks/use-specs-reading';

import { describeSpecs } from './describe-specs';

interface CurrentChipsProps {
  label: string;
  ratings: readonly number[];
  selected: number | undefined;
  onPick: (amperes: number) => void;
}

function CurrentChips({ label, ratings, selected, onPick }: CurrentChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns count={4} role="radiogroup" aria-label={label}>
      {ratings.map((value) => (
        <Chip
          key={value}
          large
          label={t('specs.figure.current', { value })}
          spokenLabel={t('specs.spokenFigure.current', { value })}
          selected={value === selected}
          onPress={() => onPick(value)}
        />
      ))}
    </Columns>
  );
}

/** The ways to set the specs without typing. They stand above every error and advice, so they never move. */
export function RatingChips({ reading }: { reading: SpecsReading }): ReactNode {
  const { t } = useTranslation();
  const fillFields = useFillFields();
  const lastSpecs = usePreferences((preferences) => preferences.lastSpecs);
  const [showingAll, setShowingAll] = useState(false);
  const last = lastSpecs && { form: specsToForm(lastSpecs), ...describeSpecs(t, lastSpecs) };

  const fill: typeof fillFields = (values) => {
    fillFields(values);
    Keyboard.dismiss();
  };
  const pickCurrent = (amperes: number): void => {
    fill({ current: String(amperes) });
    setShowingAll(false);
  };

  return (
    <>
      {last && (
        <RepeatButton
          label={t('specs.sameAsLast')}
          values={last.line}
          spokenValues={last.spoken}
          onPress={() => fill(last.form)}
        />
      )}
      <View className="gap-1.5">
        <Text aria-hidden variant="label">
          {t('specs.supply')}
        </Text>
        <Columns count={2} role="radiogroup" aria-label={t('specs.supply')}>
          {COMMON_SUPPLIES.map(({ ratedVoltageV: value, phase }) => (
            <Chip
              key={`${phase} ${value}`}
              large
              label={t('specs.figure.voltage', { value })}
              detail={t(`specs.phases.${phase}`)}
              spokenLabel={t('specs.spokenSupply', { phase: t(`specs.phases.${phase}`), value })}
              selected={value === reading.ratedVoltageV && phase === reading.form.phase}
              onPress={() => fill({ voltage: String(value), phase })}
            />
          ))}
        </Columns>
      </View>
      <View className="-mt-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text aria-hidden variant="label">
            {t('specs.commonCurrents')}
          </Text>
          <Button variant="link" icon={LayoutGrid} label={t('specs.allRatings')} onPress={() => setShowingAll(true)} />
        </View>
        <CurrentChips
          label={t('specs.commonCurrents')}
          ratings={COMMON_CURRENTS}
          selected={reading.ratedCurrentA}
          onPick={pickCurrent}
        />
      </View>
      {showingAll && (
        <Sheet title={t('specs.allRatings')} onClose={() => setShowingAll(false)}>
          <CurrentChips
            label={t('specs.allRatings')}
            ratings={STANDARD_CURRENTS}
            selected={reading.ratedCurrentA}
            onPick={pickCurrent}
          />
        </Sheet>
      )}
    </>
  );
}
