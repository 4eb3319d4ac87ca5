import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';

interface SearchBoxProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ label, query, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon as={Search} tone="muted" className="pl-3" />}
      trailing={
        query !== '' && (
          <Button variant="link" icon={X} iconOnly label={t('shops.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
