import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. It closes on either answer. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, destructive, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <Button variant={destructive ? 'danger' : 'solid'} label={confirmLabel} onPress={confirm} />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
