import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Page } from '@/components/common/page';
import { type Place, placeOfMarket } from '@/components/shops/place-selects';
import { ShopChooser } from '@/components/shops/shop-chooser';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useView } from '@/hooks/use-phone';

interface MoveSensorModalProps {
  marketId: string | undefined;
  onChoose: (shopId: string) => void;
  onClose: () => void;
}

export function MoveSensorModal({ marketId, onChoose, onClose }: MoveSensorModalProps): ReactNode {
  const { t } = useTranslation();
  const view = useView();
  const [place, setPlace] = useState<Place>(() => placeOfMarket(view, marketId));
  const choose = (shopId: string): void => {
    onChoose(shopId);
    onClose();
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('registration.move')}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Page title={t('registration.move')} onBack={onClose}>
          <ShopChooser view={view} place={place} onPlaceChange={setPlace} onChoose={choose} />
        </Page>
      </ThemeScope>
    </Modal>
  );
}
