import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/common/field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePhone, useSession } from '@/hooks/use-phone';

export function ServerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { account } = usePhone();
  const [address, setAddress] = useState(useSession((session) => session.serverUrl));
  const [error, setError] = useState<string>();
  const save = (): void =>
    void account.changeServer(address).then(
      (outcome) => (outcome.ok ? onClose() : setError(t(`account.server.${outcome.reason}`))),
      () => setError(t('common.storageFull')),
    );
  return (
    <Sheet holdsInput title={t('account.server.title')} onClose={onClose}>
      <TextField
        label={t('account.server.address')}
        placeholder={t('account.server.placeholder')}
        value={address}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        onChangeText={setAddress}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
