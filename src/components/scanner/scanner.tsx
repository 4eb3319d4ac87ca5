import { readLabel, type SensorIdentity } from '@domain';
import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraScreen } from '@/components/camera/camera-screen';
import { Callout } from '@/components/common/callout';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLatest } from '@/hooks/use-latest';
import { useQrDecoder } from '@/hooks/use-qr-decoder';
import { tick } from '@/lib/device/haptics';

import { ScanFrame } from './scan-frame';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const WARNING_LINGERS_MS = 4000;

interface ScannerProps {
  onScan: (identity: SensorIdentity) => void;
  onClose: () => void;
}

/** Open for as long as it is rendered. Gives one result at most. */
export function Scanner({ onScan, onClose }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const decoderLoaded = useQrDecoder();
  // A browser keeps the first callback it is given.
  const deliver = useLatest(onScan);
  // The camera reports a code many times a second, sooner than state could stop it.
  const finished = useRef(false);
  const [unrecognized, setUnrecognized] = useState(false);
  const warningTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(warningTimer.current), []);

  const read = ({ raw, data }: BarcodeScanningResult): void => {
    if (finished.current) return;
    // On Android, `data` is a display form that can leave parts out.
    const label = readLabel(raw ?? data);
    if (label.ok) {
      finished.current = true;
      tick();
      deliver.current(label.value);
    } else {
      // Counted from the last sighting, so the warning holds still while the code is in view.
      setUnrecognized(true);
      clearTimeout(warningTimer.current);
      warningTimer.current = setTimeout(() => setUnrecognized(false), WARNING_LINGERS_MS);
    }
  };

  const close = (): void => {
    finished.current = true;
    onClose();
  };

  const warning = decoderLoaded === false ? 'scanner.noDecoder' : unrecognized ? 'scanner.unrecognized' : null;
  return (
    <CameraScreen
      title={t('scanner.title')}
      onClose={close}
      camera={{ barcodeScannerSettings: QR_ONLY, onBarcodeScanned: decoderLoaded ? read : undefined }}
      renderFooter={() => <Button variant="outline" icon={Keyboard} label={t('scanner.manual')} onPress={close} />}
    >
      <View className="flex-1 items-center justify-center p-4">
        <ScanFrame />
      </View>
      {/* Out of the flow, so that the frame does not move when the words change. */}
      <View className="absolute bottom-0 w-full max-w-xl self-center p-4">
        {warning ? (
          <Callout tone="warning" message={t(warning)} />
        ) : (
          <View className="self-center rounded-lg bg-scrim p-3">
            <Text variant="caption" tone="on-night" className="text-center">
              {t('scanner.aim')}
            </Text>
          </View>
        )}
      </View>
    </CameraScreen>
  );
}
