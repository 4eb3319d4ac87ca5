import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { usePhone, useRecords, useSyncStatus } from '@/hooks/use-phone';
import type { SyncStatus } from '@/stores/sync-status/store';
import type { en } from '@/translations/en';

import { OthersWork } from './others-work';

function situation({ activity, online, received, problem }: SyncStatus, pending: number): keyof typeof en.home.status {
  if (!online) return 'offline';
  if (activity === 'downloading' && received > 0) return 'received';
  if (activity !== 'idle') return activity;
  return problem ?? (pending > 0 ? 'waiting' : 'allSent');
}

export function SyncCard(): ReactNode {
  const { t } = useTranslation();
  const { sync, syncStatus } = usePhone();
  const status = useSyncStatus((whole) => whole);
  const pending = useRecords((records) => records.pending);
  const { sent, toSend, received } = status;
  return (
    <Card>
      <View role="status">
        <Text variant="title">{t('home.pending', { count: pending })}</Text>
        <Text variant="caption" tone="muted">
          {t(`home.status.${situation(status, pending)}`, { sent, toSend, received })}
        </Text>
      </View>
      <Button
        icon={RefreshCw}
        label={t('home.syncNow')}
        busy={status.activity !== 'idle'}
        onPress={() => void sync.now()}
      />
      <OthersWork />
      {status.wasReset && (
        <Callout tone="warning" message={t('home.wasReset')}>
          <Button
            variant="outline"
            label={t('common.close')}
            onPress={() => syncStatus.setState({ wasReset: false })}
          />
        </Callout>
      )}
    </Card>
  );
}
