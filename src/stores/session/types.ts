import type { User } from '@domain';

export interface SessionState {
  /** Empty when a phone build has no address yet. */
  serverUrl: string;
  user: User | null;
  /** Why the server ended the last session, for Sign-in to explain. */
  endedBy: 'expired' | 'disabled' | null;
}
