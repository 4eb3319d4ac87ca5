import type { PhotoRef } from '@domain';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PhotoCamera } from '@/components/camera/photo-camera';
import { Thumbnail } from '@/components/photos/thumbnail';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ConsentValues } from '@/services/open-consent';

/** Camera only: a signed form must not pass through the phone's library. */
export function PaperField(): ReactNode {
  const { t } = useTranslation();
  const { value: photo, onChange } = useController<ConsentValues, 'paperPhoto'>({ name: 'paperPhoto' }).field;
  const [cameraOpen, setCameraOpen] = useState(false);

  const open = (): void => {
    Keyboard.dismiss();
    setCameraOpen(true);
  };
  const attach = (shot: PhotoRef): void => {
    onChange(shot);
    setCameraOpen(false);
  };

  return (
    <>
      {photo && <Thumbnail photo={photo} label={t('consent.paperForm')} fit="contain" className="h-48 w-full" />}
      <Text variant="caption" tone="muted">
        {t(photo ? 'consent.paperCheck' : 'consent.paperHint')}
      </Text>
      <Button variant="outline" icon={Camera} label={t(photo ? 'consent.retake' : 'photos.take')} onPress={open} />
      {cameraOpen && <PhotoCamera title={t('consent.paperForm')} onAdd={attach} onClose={() => setCameraOpen(false)} />}
    </>
  );
}
