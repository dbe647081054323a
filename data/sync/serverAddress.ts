import { z } from 'zod';

const MAXIMUM_ADDRESS_LENGTH = 200;
const ADDRESS_PATTERN =
  /^(https?):\/\/([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/?$/i;
const LOCAL_HOST_PATTERN =
  /^(localhost|.+\.local|\[::1\]|(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** Returns `text` in canonical form, or `null`. The default scheme is HTTPS. */
export function parseServerAddress(text: string): string | null {
  const url = text.includes('://') ? text.trim() : `https://${text.trim()}`;
  const match =
    url.length <= MAXIMUM_ADDRESS_LENGTH && ADDRESS_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, scheme, host, port = '', path] = match;
  return `${scheme}://${host}`.toLowerCase() + port + path;
}

/** Plain HTTP is allowed only for a local address in a development build. */
export function isAddressAllowed(
  address: string,
  isDevelopmentBuild: boolean,
): boolean {
  const [, scheme, host = ''] = ADDRESS_PATTERN.exec(address) ?? [];
  return (
    scheme === 'https' || (isDevelopmentBuild && LOCAL_HOST_PATTERN.test(host))
  );
}

/** `sync.example.com` */
export function formatServerAddress(address: string): string {
  return address.replace(/^https?:\/\//, '');
}

export function createServerAddressSchema(isDevelopmentBuild: boolean) {
  return z.object({
    address: z
      .string()
      .transform(parseServerAddress)
      .pipe(
        z
          .string('Enter an address like sync.example.com.')
          .refine(
            address => isAddressAllowed(address, isDevelopmentBuild),
            'Use an address that starts with https://.',
          ),
      ),
  });
}
