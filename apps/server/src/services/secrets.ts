// Making and hashing tokens and passwords.
import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** Enough for a random token, which cannot be guessed from a list. */
export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };

/** Normalised, since keyboards encode an accented letter in different ways. */
const stretch = (password: string, salt: string) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(password.normalize('NFKC'), salt, 32, COST, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );

export async function hashPassword(password: string): Promise<string> {
  const salt = randomToken(16);
  return `scrypt:${salt}:${(await stretch(password, salt)).toString('base64url')}`;
}

/** Takes as long when there is no hash to match. */
export async function passwordMatches(password: string, hash: string | undefined): Promise<boolean> {
  const [, salt = '', key] = hash?.split(':') ?? [];
  const given = await stretch(password, salt);
  return key !== undefined && timingSafeEqual(given, Buffer.from(key, 'base64url'));
}
