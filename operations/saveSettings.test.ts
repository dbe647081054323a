import { findEnvelope } from '../storage/records';
import { createTestContext } from '../test/createTestContext';
import { buildProject } from '../test/factories';
import { saveSettings } from './saveSettings';

test('stores only the given fields, so that defaults never win a merge', async () => {
  const context = await createTestContext();

  saveSettings(context, { currency: 'EUR' });

  expect(
    findEnvelope(context.database, 'settings', 'settings')?.fields,
  ).toEqual({
    currency: 'EUR',
  });
});

test('refuses another currency once an amount is stored', async () => {
  const context = await createTestContext({ projects: [buildProject()] });

  expect(() => saveSettings(context, { currency: 'EUR' })).toThrow(
    expect.objectContaining({ code: 'currencyFixed' }),
  );
});
