import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon as={CircleAlert} tone="danger" size={16} className="pt-0.5" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** The label above a control and its error below. The control speaks the label itself. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

interface TextFieldProps extends Omit<InputProps, 'aria-label' | 'invalid'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...input }: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error}>
      <Input aria-label={label} accessibilityHint={error} invalid={error !== undefined} {...input} />
    </Field>
  );
}
