import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { ConfirmSheet } from './confirm-sheet';

/** For the end of a form's title bar. */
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
        label={t('common.draft.discard')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('common.draft.discardTitle')}
          message={t('common.draft.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
