import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePhone } from '@/hooks/use-phone';

import { describeChange, describeRefusal } from './wording';

export function DiscardButton({ itemId, label }: { itemId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePhone();
  const [asking, setAsking] = useState(false);
  const dependents = asking ? failures.dependents(itemId) : [];
  const discard = (): void => {
    const outcome = failures.discard(itemId);
    if (!outcome.ok) showToast(describeRefusal(t, outcome.reason));
  };
  return (
    <>
      <Button variant="outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('failures.discardTitle')}
          message={t('failures.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        >
          {dependents.length > 0 && <Text variant="strong">{t('failures.discardAlso')}</Text>}
          {dependents.map(({ id, change }) => (
            <Text key={id}>{describeChange(t, change)}</Text>
          ))}
        </ConfirmSheet>
      )}
    </>
  );
}
