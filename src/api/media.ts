import { uploadedSchema } from '@domain';

import type { Upload } from '@/lib/photo-files/types';

import { type Answer, type Client, TIMEOUT_MS } from './client';

// Android's timeout covers the whole call, so it grows with the file: enough for three at once over 48 kbit/s.
const SLOWEST_BYTES_PER_MS = 2;

export function postMedia(client: Client, file: Upload): Promise<Answer<{ objectKey: string }>> {
  const data = new FormData();
  data.append('file', file as Blob);
  const timeout = TIMEOUT_MS + Math.ceil(file.size / SLOWEST_BYTES_PER_MS);
  return client({ method: 'post', url: '/media', data, timeout }, uploadedSchema);
}

export const mediaUrl = (serverUrl: string, objectKey: string): string =>
  `${serverUrl}/media/${encodeURIComponent(objectKey)}`;
