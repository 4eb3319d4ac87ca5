import { accept, type Reading, refuse } from './reading';
import { plainText } from './text';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The API's base address, with no slash at its end. One typed without a scheme is HTTPS. */
export function readServerAddress(
  text: string,
  allowHttp: boolean,
): Reading<string, 'not_an_address' | 'https_required'> {
  const typed = plainText(text);
  let url: URL;
  try {
    url = new URL(typed.includes('://') ? typed : `https://${typed}`);
  } catch {
    return refuse('not_an_address');
  }
  if (!/^https?:$/.test(url.protocol) || url.username || url.password || typed.includes(' '))
    return refuse('not_an_address');
  if (url.protocol === 'http:' && !allowHttp && !LOOPBACK.test(url.hostname)) return refuse('https_required');
  return accept(url.origin + url.pathname.replace(/\/+$/, ''));
}
