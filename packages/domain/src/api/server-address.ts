// A server's address, as people type it.
import { z } from 'zod';

const THIS_MACHINE = /^(?:(?:.+\.)?localhost|127(?:\.\d+){3}|0\.0\.0\.0|\[::1\])$/;
const LOCAL_NETWORK = /^(?:(?:10\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+|.+\.local)$/;

const hostOf = (address: string) => address.replace(/^\w+:\/\/|:\d*$/g, '');

export const isOnThisMachine = (address: string): boolean => THIS_MACHINE.test(hostOf(address));

/** No public certificate can name a local host, so one is taken to speak plain HTTP. */
function withScheme(typed: string): string {
  if (typed.includes('://')) return typed;
  const isLocal = isOnThisMachine(typed) || LOCAL_NETWORK.test(hostOf(typed));
  return `${isLocal && !typed.endsWith(':443') ? 'http' : 'https'}://${typed}`;
}

/** The scheme and a closing slash are optional. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((typed) => withScheme(typed.replace(/\/$/, '').toLowerCase()))
  .pipe(z.string().regex(/^https?:\/\/[^\s/?#@]+$/, 'Enter an address such as https://study.example.org.'));
