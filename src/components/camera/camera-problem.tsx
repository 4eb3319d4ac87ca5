import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Button } from '@/components/ui/button';

const CENTRED = { flexGrow: 1, justifyContent: 'center', padding: 16 } as const;

export function CameraProblem({ problem, onRetry }: { problem: 'denied' | 'failed'; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  // A page cannot open the browser's settings, so there the words say where to go.
  const kind = problem === 'denied' && Platform.OS === 'web' ? 'deniedInBrowser' : problem;
  return (
    <ScrollView contentContainerStyle={CENTRED}>
      <View className="w-full max-w-xl self-center rounded-xl bg-card">
        <EmptyState icon={CameraOff} title={t(`scanner.${problem}Title`)} detail={t(`scanner.${kind}`)}>
          {kind === 'denied' ? (
            <Button icon={Settings} label={t('scanner.openSettings')} onPress={() => void openSettings()} />
          ) : (
            <Button label={t('common.retry')} onPress={onRetry} />
          )}
        </EmptyState>
      </View>
    </ScrollView>
  );
}
