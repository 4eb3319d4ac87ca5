import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/callout';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { Button } from '@/components/ui/button';
import { usePhone, useRecords, useUser } from '@/hooks/use-phone';

/** On a shared phone: whose work waits for its author to sign in. */
export function OthersWork(): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePhone();
  const user = useUser();
  const [asking, setAsking] = useState(false);
  const waiting = useRecords((records) => records.unsent).filter(
    ({ author, change }) => author.id !== user?.id && change.kind !== 'new_shop' && change.kind !== 'rename',
  );
  if (waiting.length === 0) return null;
  const names = [...new Set(waiting.map(({ author }) => author.displayName))].join(', ');
  const takeOver = (): void => {
    if (!waiting.every(({ id }) => failures.takeOver(id).ok)) showToast(t('common.storageFull'));
  };
  return (
    <Callout tone="muted" message={t('home.othersWork', { names })}>
      {user?.role === 'manager' && (
        <Button variant="outline" label={t('home.takeOver')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmSheet
          title={t('home.takeOver')}
          message={t('home.takeOverMessage')}
          confirmLabel={t('home.takeOver')}
          onConfirm={takeOver}
          onClose={() => setAsking(false)}
        />
      )}
    </Callout>
  );
}
