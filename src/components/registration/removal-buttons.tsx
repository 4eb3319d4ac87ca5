import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { Button } from '@/components/ui/button';
import { usePhone } from '@/hooks/use-phone';
import type { SensorView } from '@/stores/records/types';

export function DiscardDraftButton({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={Undo2}
        iconOnly
        className="-mr-3"
        label={t('registration.draft.discard')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('registration.draft.discardTitle')}
          message={t('registration.draft.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function DeleteSensorButton({ sensor, onDeleted }: { sensor: SensorView; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { work } = usePhone();
  const [asking, setAsking] = useState(false);
  const remove = (): void => {
    const outcome = work.deleteSensor(sensor.id);
    if (!outcome.ok)
      return showToast(t(outcome.reason === 'forbidden' ? 'failures.reason.forbidden' : 'common.storageFull'));
    showToast(t('registration.delete.done', { serial: sensor.serial }));
    onDeleted();
  };
  return (
    <>
      <Button variant="danger" icon={Trash} label={t('registration.delete.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('registration.delete.title')}
          message={t('registration.delete.message', { serial: sensor.serial })}
          confirmLabel={t('registration.delete.confirm')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
