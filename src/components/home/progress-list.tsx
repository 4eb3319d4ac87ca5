import { percentWithSensor, type Totals } from '@domain';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { NotDownloaded } from '@/components/shops/shop-list';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { RecordsView } from '@/stores/records/types';

const TotalsBar = memo(function TotalsBar({
  name,
  major,
  ...totals
}: Totals & { name: string; major?: boolean }): ReactNode {
  const { t } = useTranslation();
  const percent = percentWithSensor(totals);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant={major ? 'heading' : 'body'} className="shrink">
          {name}
        </Text>
        <Text variant="label">{t('home.share', { ...totals, percent })}</Text>
      </View>
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-sunken">
        <View className={major ? 'h-2 bg-primary' : 'h-2 bg-success'} style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" tone="muted">
        {t('home.totals', { ...totals, count: totals.shops })}
      </Text>
    </View>
  );
});

export const ProgressList = memo(function ProgressList({ view }: { view: RecordsView }): ReactNode {
  const { t } = useTranslation();
  // The first region fills the screen; the rest are drawn without holding up the start.
  const regionsDrawn = useDeferredValue(Infinity, 1);
  if (!view.downloaded) return <NotDownloaded />;
  const progress = view.progress();
  if (progress.every(({ totals }) => totals.shops === 0)) return <EmptyState icon={Store} title={t('home.noShops')} />;
  return progress.slice(0, regionsDrawn).map(({ region, totals, markets }) => (
    <Card key={region.id}>
      <TotalsBar major name={region.name} {...totals} />
      {markets.map(({ market, totals: inMarket }) => (
        <Pressable
          key={market.id}
          role="button"
          onPress={() => router.navigate({ pathname: '/search', params: { market: market.id, opened: Date.now() } })}
          className="border-t border-line pt-3 active:opacity-60"
        >
          <TotalsBar name={market.name} {...inMarket} />
        </Pressable>
      ))}
    </Card>
  ));
});
