import type { PhotoRef } from '@domain';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/hooks/use-phone';
import { usePhotoSource } from '@/hooks/use-photo-source';

const FILL = { width: '100%', height: '100%' } as const;

interface PictureProps {
  photo: PhotoRef;
  label: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent with the picture, from the phone or the server, or else with a placeholder. */
export function Picture({ photo, label, fit }: PictureProps): ReactNode {
  const { t } = useTranslation();
  const { source, onError } = usePhotoSource(photo);
  const online = useSyncStatus((status) => status.online);

  if (source === undefined) return null;
  if (source === null) {
    const reason = t(online || photo.objectKey === null ? 'photos.notLoaded' : 'photos.offline');
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}: ${reason}`}
        className="flex-1 items-center justify-center gap-1 bg-sunken p-1"
      >
        <Icon as={ImageOff} tone="muted" />
        <Text variant="caption" tone="muted" numberOfLines={2} className="text-center">
          {reason}
        </Text>
      </View>
    );
  }
  // No disk cache: it would keep copies of removed photos and of signatures.
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      onError={onError}
      style={FILL}
    />
  );
}
