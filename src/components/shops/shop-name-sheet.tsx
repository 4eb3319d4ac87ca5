import {
  type NameReason,
  readShopName,
  readUnitNo,
  SHOP_NAME_MAX_LENGTH,
  textField,
  UNIT_NO_MAX_LENGTH,
} from '@domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Callout } from '@/components/common/callout';
import { TextField } from '@/components/common/field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePhone } from '@/hooks/use-phone';
import type { NameTaken, Outcome, StorageFull } from '@/services/types';
import type { ShopView } from '@/stores/records/types';

const schema = z.object({ name: textField(readShopName), unitNo: textField(readUnitNo) });
const MAX_LENGTHS = { name: SHOP_NAME_MAX_LENGTH, unitNo: UNIT_NO_MAX_LENGTH };

interface ShopNameSheetProps {
  title: string;
  name: string;
  fields: ('name' | 'unitNo')[];
  onSave: (values: z.output<typeof schema>) => Outcome<StorageFull | NameTaken>;
  onUseExisting: (shopId: string) => void;
  onClose: () => void;
}

function ShopNameSheet({ title, name, fields, onSave, onUseExisting, onClose }: ShopNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { name, unitNo: '' }, resolver: zodResolver(schema) });
  const [refusal, setRefusal] = useState<StorageFull | NameTaken>();
  const submit = handleSubmit((values) => {
    const outcome = onSave(values);
    if (outcome.ok) onClose();
    else setRefusal(outcome);
  });

  if (refusal?.reason === 'name_conflict') {
    const openExisting = (): void => {
      onClose();
      onUseExisting(refusal.existing.id);
    };
    return (
      <Sheet title={t('shops.useExisting')} onClose={onClose}>
        <Text>{t('shops.nameTaken', { name: refusal.existing.name })}</Text>
        <Button label={t('shops.openExisting')} onPress={openExisting} />
        <Button variant="outline" label={t('shops.anotherName')} onPress={() => setRefusal(undefined)} />
      </Sheet>
    );
  }

  return (
    <Sheet holdsInput title={title} onClose={onClose}>
      {fields.map((key) => (
        <Controller
          key={key}
          control={control}
          name={key}
          render={({ field, fieldState: { error } }) => (
            <TextField
              label={t(`shops.${key}`)}
              value={field.value}
              error={error && t(`common.name.${error.message as NameReason}`, { max: MAX_LENGTHS[key] })}
              autoFocus={key === 'name'}
              onChangeText={field.onChange}
              onSubmitEditing={() => void submit()}
            />
          )}
        />
      ))}
      {refusal && <Callout tone="danger" message={t('common.storageFull')} />}
      <Button label={t('common.save')} onPress={() => void submit()} />
    </Sheet>
  );
}

interface AddShopSheetProps extends Pick<ShopNameSheetProps, 'name' | 'onClose'> {
  marketId: string;
  /** Gets the new shop, or the existing one of that name. */
  onChoose: (shopId: string) => void;
}

export function AddShopSheet({ marketId, onChoose, ...sheet }: AddShopSheetProps): ReactNode {
  const { t } = useTranslation();
  const { work } = usePhone();
  const add: ShopNameSheetProps['onSave'] = ({ name, unitNo }) => {
    const outcome = work.addShop(marketId, name, unitNo);
    if (outcome.ok) onChoose(outcome.shopId);
    return outcome;
  };
  return (
    <ShopNameSheet
      title={t('shops.add')}
      fields={['name', 'unitNo']}
      onSave={add}
      onUseExisting={onChoose}
      {...sheet}
    />
  );
}

type RenameShopSheetProps = Pick<ShopNameSheetProps, 'onClose' | 'onUseExisting'> & {
  shop: Pick<ShopView, 'id' | 'name'>;
};

export function RenameShopSheet({ shop, ...sheet }: RenameShopSheetProps): ReactNode {
  const { t } = useTranslation();
  const { work } = usePhone();
  return (
    <ShopNameSheet
      title={t('shops.rename')}
      name={shop.name}
      fields={['name']}
      onSave={({ name }) => work.renameShop(shop.id, name)}
      {...sheet}
    />
  );
}
