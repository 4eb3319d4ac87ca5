import type { PhotoRef } from '@domain';
import type { ReactNode } from 'react';

import { NightScreen } from '@/components/camera/night-screen';

import { Picture } from './picture';

interface PhotoViewerProps {
  photo: PhotoRef;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ photo, label, onClose }: PhotoViewerProps): ReactNode {
  return (
    <NightScreen title={label} onClose={onClose}>
      <Picture photo={photo} label={label} fit="contain" />
    </NightScreen>
  );
}
