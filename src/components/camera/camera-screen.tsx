import { CameraView, type CameraViewProps } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { useCameraAccess } from '@/hooks/use-camera-access';

import { CameraProblem } from './camera-problem';
import { NightScreen } from './night-screen';

interface CameraScreenProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  camera?: Pick<CameraViewProps, 'barcodeScannerSettings' | 'onBarcodeScanned'> & { ref?: Ref<CameraView> };
  /** `live` is true once the preview runs, and a picture can be taken. */
  renderFooter: (live: boolean) => ReactNode;
}

/** The preview with its torch, or the reason why there is none. Children lie over the preview. */
export function CameraScreen({ title, onClose, camera, renderFooter, children }: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const { access, retry, fail } = useCameraAccess();
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const granted = access === 'granted';

  const restart = (): void => {
    setReady(false);
    retry();
  };

  return (
    <NightScreen
      title={title}
      onClose={onClose}
      backdrop={
        granted && (
          <CameraView
            {...camera}
            style={StyleSheet.absoluteFill}
            enableTorch={torch}
            // The app is locked upright, but a wide panel is photographed with the phone on its side.
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setReady(true)}
            onMountError={fail}
          />
        )
      }
      action={
        granted && (
          <Button
            variant={torch ? 'outline' : 'night'}
            icon={torch ? Flashlight : FlashlightOff}
            iconOnly
            label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      footer={renderFooter(granted && ready)}
    >
      {granted && children}
      {(access === 'denied' || access === 'failed') && <CameraProblem problem={access} onRetry={restart} />}
    </NightScreen>
  );
}
