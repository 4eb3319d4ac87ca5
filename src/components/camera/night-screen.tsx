import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';

interface NightScreenProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Fills the screen behind everything else. */
  backdrop?: ReactNode;
  /** Stands at the end of the title bar. */
  action?: ReactNode;
  footer?: ReactNode;
}

/** A dark full-screen layer, open for as long as it is rendered. Its bars keep words legible over any picture. */
export function NightScreen({ title, onClose, backdrop, action, footer, children }: NightScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ThemeScope>
        <StatusBar style="light" />
        <View className="flex-1 bg-night">
          {backdrop}
          <View className="flex-row items-center gap-2 bg-scrim px-2 pb-2" style={{ paddingTop: insets.top + 8 }}>
            <Button variant="night" icon={X} iconOnly label={t('common.close')} onPress={onClose} />
            <Text variant="heading" tone="on-night" className="flex-1 text-center">
              {title}
            </Text>
            <View className="min-w-12">{action}</View>
          </View>
          <View className="flex-1">{children}</View>
          <View className="bg-scrim px-4" style={{ paddingBottom: insets.bottom }}>
            {footer && <View className="w-full max-w-xl gap-3 self-center py-4">{footer}</View>}
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
