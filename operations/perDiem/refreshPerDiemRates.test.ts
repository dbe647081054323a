import { findPerDiemAreas } from '../../data/perDiem/findPerDiemAreas';
import { loadBundledPerDiemFile } from '../../data/perDiem/loadBundledPerDiemFile';
import { listPerDiemFiles } from '../../storage/perDiem/perDiemFiles';
import { createTestContext } from '../../test/createTestContext';
import { saveDeviceSettings } from '../deviceSettings';
import { getPerDiemCoverage } from './getPerDiemCoverage';
import { refreshPerDiemRates } from './refreshPerDiemRates';
import type { HttpRequest, HttpResult } from '../../models/services/http';
import type { TestContext } from '../../test/createTestContext';

const BUNDLED_FILE = loadBundledPerDiemFile();
const YEAR = BUNDLED_FILE.fiscalYears[2027];
const NEXT_FILE = { ...BUNDLED_FILE, fiscalYears: { 2028: YEAR } };

function buildResponse(body: unknown, status = 200): HttpResult {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { outcome: 'response', status, headers: {}, body: text };
}

function buildYearResponse(fields: object): HttpResult {
  return buildResponse({
    ...NEXT_FILE,
    fiscalYears: { 2028: { ...YEAR, ...fields } },
  });
}

/** The server answers with each of `results` in turn. */
async function setUp(
  ...results: HttpResult[]
): Promise<TestContext & { requests: HttpRequest[] }> {
  const requests: HttpRequest[] = [];
  const sendRequest = async (request: HttpRequest): Promise<HttpResult> => {
    requests.push(request);
    return results.shift() ?? { outcome: 'unreachable' };
  };
  const context = await createTestContext({}, { http: { send: sendRequest } });
  await saveDeviceSettings(context, { serverAddress: 'https://sync.example' });
  return { ...context, requests };
}

test('adds the fetched year and keeps the bundled ones', async () => {
  const context = await setUp(buildResponse(NEXT_FILE));

  await refreshPerDiemRates(context);

  expect(getPerDiemCoverage(context)).toEqual({
    from: '2024-10-01',
    to: '2028-09-30',
    downloadDate: '2027-01-14',
  });
});

test('prefers the fetched rates for a bundled year', async () => {
  const standard = { ...YEAR?.areas.standard, mie: 70 };
  const year = { ...YEAR, areas: { ...YEAR?.areas, standard } };
  const context = await setUp(
    buildResponse({ ...NEXT_FILE, fiscalYears: { 2027: year } }),
  );

  await refreshPerDiemRates(context);

  expect(
    findPerDiemAreas(listPerDiemFiles(context.database), '59001', '2027-01-14'),
  ).toMatchObject([{ mie: 70_00 }]);
});

test('sends no key', async () => {
  const context = await setUp(buildResponse(NEXT_FILE));

  await refreshPerDiemRates(context);

  expect(context.requests).toEqual([
    {
      method: 'GET',
      url: 'https://sync.example/per-diem',
      responseType: 'text',
      timeoutMs: 15_000,
    },
  ]);
});

test('explains a missing address', async () => {
  await expect(
    refreshPerDiemRates(await createTestContext()),
  ).rejects.toMatchObject({ code: 'perDiemAddressMissing' });
});

test('sends no request to a stored HTTP address', async () => {
  const context = await setUp(buildResponse(NEXT_FILE));
  await saveDeviceSettings(context, { serverAddress: 'http://sync.example' });

  await expect(refreshPerDiemRates(context)).rejects.toMatchObject({
    code: 'perDiemAddressInsecure',
  });

  expect(context.requests).toEqual([]);
});

test.each<[string, HttpResult, string]>([
  ['a timeout', { outcome: 'timeout' }, 'perDiemServerUnreachable'],
  ['a 404', buildResponse({ code: 'not_found' }, 404), 'perDiemServerRefused'],
  ['a web page', buildResponse('<html></html>'), 'perDiemFileInvalid'],
  [
    'an oversized file',
    buildResponse(' '.repeat(2_000_001)),
    'perDiemFileInvalid',
  ],
  [
    'a newer format',
    buildResponse({ ...NEXT_FILE, formatVersion: 2 }),
    'perDiemFileInvalid',
  ],
  [
    'no years',
    buildResponse({ ...NEXT_FILE, fiscalYears: {} }),
    'perDiemFileInvalid',
  ],
  [
    'no ZIPs',
    buildResponse({ ...NEXT_FILE, zipPrefixes: {} }),
    'perDiemFileInvalid',
  ],
  ['missing areas', buildYearResponse({ areas: {} }), 'perDiemFileInvalid'],
  [
    'a rate of zero',
    buildYearResponse({
      areas: { ...YEAR?.areas, standard: { ...YEAR?.areas.standard, mie: 0 } },
    }),
    'perDiemFileInvalid',
  ],
])('keeps the current rates after %s', async (_name, result, code) => {
  const context = await setUp(buildResponse(NEXT_FILE), result);
  await refreshPerDiemRates(context);

  await expect(refreshPerDiemRates(context)).rejects.toMatchObject({ code });

  expect(listPerDiemFiles(context.database)[0]).toEqual(NEXT_FILE);
});
