import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/callout';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { ValueRow } from '@/components/common/value-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { usePhone, useRecords, useUser } from '@/hooks/use-phone';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { account } = usePhone();
  const user = useUser();
  const pending = useRecords((records) => records.pending);
  const [asking, setAsking] = useState(false);
  if (!user) return null;
  return (
    <Card title={t('settings.account')}>
      <ValueRow label={t('settings.name')} value={user.displayName} />
      <ValueRow label={t('account.email')} value={user.email} />
      <ValueRow label={t('settings.role')} value={t(`settings.roles.${user.role}`)} />
      <Button variant="outline" icon={LogOut} label={t('settings.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => void account.signOut()}
          onClose={() => setAsking(false)}
        >
          {pending > 0 && <Callout tone="warning" message={t('settings.signOutPending', { count: pending })} />}
        </ConfirmSheet>
      )}
    </Card>
  );
}
