import { SYNC_ERROR_TEXTS } from '../errors/syncErrorTexts';
import { createPairingSchema, formatPairingCode } from './pairingCode';

const CREDENTIALS = {
  address: 'https://sync.example.com',
  key: 'k'.repeat(32),
};
const CODE = `straighttime-sync:${'k'.repeat(32)}@https://sync.example.com`;

function parseCode(code: string) {
  const { data, error } = createPairingSchema(false).safeParse({ code });
  return data?.code ?? error?.issues[0]?.message;
}

test('holds the key and the address', () => {
  expect(formatPairingCode(CREDENTIALS)).toBe(CODE);
});

test('is read back with line breaks added', () => {
  expect(parseCode(` ${CODE.slice(0, 30)}\n${CODE.slice(30)}\n`)).toEqual(
    CREDENTIALS,
  );
});

test.each([
  '',
  'https://example.com/menu',
  'straighttime-sync:short@https://example.com',
])('refuses %j', text => {
  expect(parseCode(text)).toBe(SYNC_ERROR_TEXTS.pairingCodeInvalid);
});

test('refuses a server without HTTPS', () => {
  expect(parseCode(CODE.replace('https', 'http'))).toBe(
    SYNC_ERROR_TEXTS.pairingAddressInsecure,
  );
});
