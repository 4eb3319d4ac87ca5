/** A file as FormData takes it: a Blob, or React Native's pointer to a file. */
export type Upload = Blob | { uri: string; name: string; type: string; size: number };

/** The app's own photo folder, by file name. */
export interface PhotoFiles {
  /** Rejects when the file could not be stored whole. */
  put(name: string, sourceUri: string): Promise<void>;
  /** For showing. Null when the file is gone. */
  uri(name: string): Promise<string | null>;
  /** For sending. Null when the file is gone. */
  upload(name: string): Promise<Upload | null>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}
