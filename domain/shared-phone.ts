import type { Role } from './permissions';

/** A manager may send another user's unsent sensor or consent under their own name. */
export const mayTakeOverWork = (user: { role: Role }): boolean => user.role === 'manager';
