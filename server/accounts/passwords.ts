import { hash, type Options, verify } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a stored hash, so that the time does not tell which accounts exist. */
  matches(password: string, storedHash: string | undefined): Promise<boolean>;
}

/** Argon2id, at the library's cost unless another is given. NFC makes Hangul the same from every keyboard. */
export function createPasswords(cost?: Options): Passwords {
  const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFC'), cost);
  return {
    hash: hashPassword,
    matches: (password, storedHash) =>
      storedHash ? verify(storedHash, password.normalize('NFC')) : hashPassword(password).then(() => false),
  };
}
