import { File, Paths } from 'expo-file-system';

// On disk, since it has to outlive the process.
const marker = (): File => new File(Paths.cache, 'picking-for');

/** The record whose form opened the system picker and has not had its answer. */
export function pickingFor(): string | null {
  const file = marker();
  return file.exists ? file.textSync() : null;
}

export function setPickingFor(recordId: string | null): void {
  const file = marker();
  if (recordId !== null) file.write(recordId);
  else if (file.exists) file.delete();
}
