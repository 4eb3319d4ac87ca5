import {
  DIMENSION_RANGE,
  type PanelForm,
  readDimension,
  readVolume,
  repeatedPanel,
  VOLUME_RANGE,
  volumeText,
} from '@domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Columns } from '@/components/common/columns';
import { TextField } from '@/components/common/field';
import { FieldAnchor } from '@/components/common/field-anchor';
import { RepeatButton } from '@/components/common/repeat-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { usePreferences, useRecords } from '@/hooks/use-phone';
import { useFieldCheck, useFillFields } from '@/hooks/use-registration-fields';

import { describePanel } from './describe-panel';
import { SpecChoice } from './spec-choice';

const DIMENSIONS = ['width', 'height', 'depth'] as const;

interface DimensionFieldProps {
  name: (typeof DIMENSIONS)[number];
  text: string;
  readOnly: boolean;
}

function DimensionField({ name, text, readOnly }: DimensionFieldProps): ReactNode {
  const { t } = useTranslation();
  const fill = useFillFields();
  const { reason, onBlur } = useFieldCheck(name, readDimension(text));
  const last = name === 'depth';
  return (
    <FieldAnchor name={name}>
      <TextField
        label={t(`registration.panel.${name}`)}
        value={text}
        error={reason && t(`registration.panel.dimensionError.${reason}`, DIMENSION_RANGE)}
        keyboardType="number-pad"
        returnKeyType={last ? 'done' : 'next'}
        submitBehavior={last ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={last ? undefined : () => KeyboardController.setFocusTo('next')}
        readOnly={readOnly}
        onChangeText={(typed) => fill({ [name]: typed })}
        onBlur={onBlur}
      />
    </FieldAnchor>
  );
}

export const PanelCard = memo(function PanelCard({ readOnly }: { readOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const fill = useFillFields();
  const specs = useRecords((records) => records.view.specs);
  const lastPanel = usePreferences((preferences) => preferences.lastPanel);
  const [width, height, depth, volume, specId] = useWatch<PanelForm, [...typeof DIMENSIONS, 'volume', 'specId']>({
    name: [...DIMENSIONS, 'volume', 'specId'],
  });
  const form = { width, height, depth, volume, specId };
  const litres = volumeText(form);
  const { reason, onBlur } = useFieldCheck('volume', readVolume(litres));

  return (
    <Card title={t('registration.panel.title')}>
      {lastPanel && !readOnly && (
        <RepeatButton
          label={t('registration.panel.sameAsLast')}
          values={describePanel(t, lastPanel, specs)}
          onPress={() => fill(repeatedPanel(lastPanel, specs))}
        />
      )}
      <Columns count={3}>
        {DIMENSIONS.map((name) => (
          <DimensionField key={name} name={name} text={form[name]} readOnly={readOnly} />
        ))}
      </Columns>
      <FieldAnchor name="volume">
        <TextField
          label={t('registration.panel.volume')}
          value={litres}
          error={reason && t(`registration.panel.volumeError.${reason}`, VOLUME_RANGE)}
          keyboardType="decimal-pad"
          returnKeyType="done"
          readOnly={readOnly}
          trailing={
            <Text tone="muted" className="px-3">
              {t('registration.panel.litres')}
            </Text>
          }
          onChangeText={(typed) => fill({ volume: typed })}
          onBlur={onBlur}
        />
        {volume !== null && !readOnly && (
          <Button
            variant="link"
            icon={Calculator}
            label={t('registration.panel.recalculate')}
            onPress={() => fill({ volume: null })}
            className="-mb-2 self-start"
          />
        )}
      </FieldAnchor>
      <SpecChoice form={form} specs={specs} readOnly={readOnly} />
    </Card>
  );
});
