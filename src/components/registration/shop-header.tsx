import type { RegistrationForm } from '@domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { FieldAnchor } from '@/components/common/field-anchor';
import { openRegistrationScreen } from '@/components/common/navigation';
import { RenameShopSheet } from '@/components/shops/shop-name-sheet';
import { describePlace } from '@/components/shops/shop-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useView } from '@/hooks/use-phone';
import { useFillFields } from '@/hooks/use-registration-fields';

import { MoveSensorModal } from './move-sensor-modal';

interface ShopHeaderProps {
  /** The shop that the form was opened in. */
  openedShopId: string;
  movable: boolean;
}

export const ShopHeader = memo(function ShopHeader({ openedShopId, movable }: ShopHeaderProps): ReactNode {
  const { t } = useTranslation();
  const view = useView();
  const fill = useFillFields();
  const shop = view.shop(useWatch<RegistrationForm, 'shopId'>({ name: 'shopId' }));
  const openedShop = view.shop(openedShopId);
  const [showing, setShowing] = useState<'rename' | 'move' | null>(null);
  const close = (): void => setShowing(null);

  return (
    <FieldAnchor name="shopId">
      <Card>
        {shop ? (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="title">{shop.name}</Text>
              <Text variant="caption" tone="muted">
                {describePlace(t, shop, view.market(shop.marketId))}
              </Text>
            </View>
            <Button
              variant="link"
              icon={Pencil}
              iconOnly
              label={t('shops.rename')}
              onPress={() => setShowing('rename')}
              className="-mr-2"
            />
          </View>
        ) : (
          <Callout tone="danger" message={t('registration.shopGone')} />
        )}
        {shop && openedShop && shop.id !== openedShop.id && (
          <Callout tone="muted" message={t('registration.moveNote', { shop: openedShop.name })} />
        )}
        {(movable || !shop) && (
          <Button
            variant="link"
            icon={ArrowRightLeft}
            label={t('registration.move')}
            onPress={() => setShowing('move')}
            className="-my-2 self-start"
          />
        )}
        {showing === 'rename' && shop && (
          <RenameShopSheet shop={shop} onClose={close} onUseExisting={(shopId) => openRegistrationScreen(shopId)} />
        )}
        {showing === 'move' && (
          <MoveSensorModal marketId={shop?.marketId} onClose={close} onChoose={(shopId) => fill({ shopId })} />
        )}
      </Card>
    </FieldAnchor>
  );
});
