import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/callout';
import { showToast } from '@/components/common/toast';
import { ValueRow } from '@/components/common/value-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { usePhone, useRecords } from '@/hooks/use-phone';
import { formatTime } from '@/lib/format-time';

export function MetadataCard(): ReactNode {
  const { t } = useTranslation();
  const { sync } = usePhone();
  const refreshedAt = useRecords((records) => records.lastRefreshedAt);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const refresh = async (): Promise<void> => {
    setBusy(true);
    const outcome = await sync.refresh();
    setBusy(false);
    setProblem(outcome.ok ? undefined : t(`settings.refreshProblem.${outcome.reason}`));
    if (outcome.ok) showToast(t('settings.refreshed'));
  };
  return (
    <Card title={t('settings.data')}>
      <ValueRow
        label={t('settings.lastRefreshed')}
        value={refreshedAt ? formatTime(refreshedAt) : t('settings.never')}
      />
      {problem && <Callout tone="warning" message={problem} />}
      <Button
        variant="outline"
        icon={RefreshCw}
        label={t('settings.refresh')}
        busy={busy}
        disabled={busy}
        onPress={() => void refresh()}
      />
    </Card>
  );
}
