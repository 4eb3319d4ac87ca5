import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/common/field';
import { FieldAnchor } from '@/components/common/field-anchor';
import { Text } from '@/components/ui/text';

interface RatingFieldProps extends PropsWithChildren {
  name: 'voltage' | 'current';
  text: string;
  /** What the text was read as. */
  value: number | undefined;
  error: string | undefined;
  asPrinted: boolean;
  readOnly: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

const KEYPADS = { voltage: 'number-pad', current: 'decimal-pad' } as const;

/** A typed rating with its unit or, when the text is more than the number, the value read from it. */
export function RatingField({ name, text, value, error, asPrinted, children, ...input }: RatingFieldProps): ReactNode {
  const { t } = useTranslation();
  const interpreted = value !== undefined && text.trim() !== String(value);
  const beside = interpreted
    ? t('specs.readAs', { figure: t(`specs.figure.${name}`, { value }) })
    : t(`specs.unit.${name}`);
  const spokenValue = interpreted
    ? t('specs.spokenReadAs', { figure: t(`specs.spokenFigure.${name}`, { value }) })
    : undefined;
  return (
    <FieldAnchor name={name} className="gap-2">
      <TextField
        large
        roomy={interpreted}
        label={t(`specs.${name}`)}
        value={text}
        error={error}
        accessibilityHint={error ?? spokenValue}
        keyboardType={asPrinted ? 'default' : KEYPADS[name]}
        placeholder={asPrinted ? t(`specs.example.${name}`) : undefined}
        // Case is left alone: the reader ignores it, and "mA" should look as it does on the plate.
        autoCapitalize="none"
        returnKeyType="done"
        trailing={
          <Text variant={interpreted ? 'strong' : 'body'} tone={interpreted ? 'success' : 'muted'} className="px-3">
            {beside}
          </Text>
        }
        {...input}
      />
      {children}
    </FieldAnchor>
  );
}
