import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePhone } from '@/hooks/use-phone';

import { describeChange, describeRefusal } from './wording';

function Dependents({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePhone();
  const lines = [
    ...failures.dependents(itemId).map(({ change }) => describeChange(t, change)),
    ...failures.dependentDrafts(itemId).map((kind) => t(`failures.draft.${kind}`)),
  ];
  if (lines.length === 0) return null;
  return (
    <>
      <Text variant="strong">{t('failures.discardAlso')}</Text>
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </>
  );
}

export function DiscardButton({ itemId, label }: { itemId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePhone();
  const [asking, setAsking] = useState(false);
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
          <Dependents itemId={itemId} />
        </ConfirmSheet>
      )}
    </>
  );
}
