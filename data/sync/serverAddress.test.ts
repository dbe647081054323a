import { isAddressAllowed, parseServerAddress } from './serverAddress';

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com/ ', 'https://sync.example.com'],
  ['example.com:8443/Time/', 'https://example.com:8443/Time'],
  ['http://[::1]:8000', 'http://[::1]:8000'],
])('reads %j as %s', (text, address) => {
  expect(parseServerAddress(text)).toBe(address);
});

test.each([
  '',
  'my server',
  'ftp://example.com',
  'https://user:password@example.com',
  'https://example.com/?key=1',
  `${'a'.repeat(200)}.com`,
])('refuses %j', text => {
  expect(parseServerAddress(text)).toBeNull();
});

test.each([
  ['https://sync.example.com', false, true],
  ['http://sync.example.com', true, false],
  ['http://localhost:8000', true, true],
  ['http://localhost:8000', false, false],
  ['http://192.168.1.20:8000', true, true],
  ['http://10.0.2.2:8000', true, true],
  ['http://172.32.0.1', true, false],
  ['http://127.0.0.1.example.com', true, false],
])(
  '%s with isDevelopmentBuild %s is allowed: %s',
  (address, isDevelopmentBuild, expected) => {
    expect(isAddressAllowed(address, isDevelopmentBuild)).toBe(expected);
  },
);
