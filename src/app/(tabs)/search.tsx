import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/common/page';
import { ShopSearch } from '@/components/search/shop-search';
import { useSyncOnFocus } from '@/hooks/use-sync-on-focus';

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  // Each tap on a market on Home has its own `opened`, and so starts a fresh search.
  const { market, opened } = useLocalSearchParams<{ market?: string; opened?: string }>();
  useSyncOnFocus();
  return (
    <Page title={t('search.title')}>
      <ShopSearch key={opened} marketId={market} />
    </Page>
  );
}
