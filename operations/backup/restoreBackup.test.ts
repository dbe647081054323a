import { findRecord, listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildClient, buildTimeEntry } from '../../test/factories';
import {
  createBackupBytes,
  createPopulatedContext,
  restoreBytes,
  writeMedia,
  writePickedFile,
} from '../../test/transferFactories';
import { saveSettings } from '../saveSettings';
import { clockIn } from '../timer/clockIn';
import { previewRestore } from './previewRestore';
import { restoreBackup } from './restoreBackup';
import { listSafetyBackups } from './safetyBackups';

import type { TestContext } from '../../test/createTestContext';

function listEntryIds({ database }: TestContext): string[] {
  return listRecords(database, 'timeEntries')
    .map(({ id }) => id)
    .sort();
}

/** After the backup, `entry` is deleted, `later` is added and the client renamed. */
async function createChangedContext() {
  const context = await createPopulatedContext();
  saveSettings(context, { isOnboarded: true, businessName: 'Old name' });
  const bytes = await createBackupBytes(context);
  context.services.clock.advanceMinutes(1);
  context.database.write(({ remove }) => remove('timeEntries', 'entry'));
  saveRecords(context.database, {
    clients: [buildClient({ name: 'Renamed' })],
    timeEntries: [buildTimeEntry({ id: 'later', date: '2027-01-06' })],
  });
  saveSettings(context, { businessName: 'New name', logoMediaId: 'logo.png' });
  await writeMedia(context, 'logo.png', 'logo pixels');
  return { context, bytes };
}

describe('merge', () => {
  test('keeps newer edits, additions and deletions', async () => {
    const { context, bytes } = await createChangedContext();

    await restoreBytes(context, bytes, 'merge');

    expect(listEntryIds(context)).toEqual(['later']);
    expect(findRecord(context.database, 'clients', 'client')?.name).toBe(
      'Renamed',
    );
  });

  test('keeps newer settings and the newer logo', async () => {
    const { context, bytes } = await createChangedContext();

    await restoreBytes(context, bytes, 'merge');

    expect(getSettings(context.database)).toMatchObject({
      businessName: 'New name',
      logoMediaId: 'logo.png',
    });
  });

  test('takes a logo that is newer in the backup, with its file', async () => {
    const { context: source } = await createChangedContext();
    const target = await createPopulatedContext();
    saveSettings(target, { logoMediaId: 'older.png' });

    await restoreBytes(target, await createBackupBytes(source), 'merge');

    expect(getSettings(target.database).logoMediaId).toBe('logo.png');
    expect(target.services.files.listNames('media')).toContain('logo.png');
  });

  test("lets the backup's settings win in an install with no records", async () => {
    const { bytes } = await createChangedContext();
    const target = await createTestContext();
    target.services.clock.advanceMinutes(60);
    saveSettings(target, { currency: 'EUR', businessName: 'Typed today' });

    await restoreBytes(target, bytes, 'merge');

    expect(getSettings(target.database)).toMatchObject({
      isOnboarded: true,
      currency: 'USD',
      businessName: 'Old name',
    });
  });

  test('refuses a backup in another currency', async () => {
    const source = await createTestContext();
    saveSettings(source, { currency: 'EUR' });
    const bytes = await createBackupBytes(source);

    await expect(
      restoreBytes(await createPopulatedContext(), bytes, 'merge'),
    ).rejects.toMatchObject({ code: 'backupCurrencyDiffers' });
  });

  test('brings back, archived, a deleted project that gains an entry', async () => {
    const source = await createPopulatedContext();
    saveRecords(source.database, {
      timeEntries: [buildTimeEntry({ id: 'extra', date: '2027-01-07' })],
    });
    const target = await createPopulatedContext();
    target.services.clock.advanceMinutes(5);
    target.database.write(({ remove }) => {
      remove('timeEntries', 'entry');
      remove('expenses', 'expense');
      remove('projects', 'project');
    });

    await restoreBytes(target, await createBackupBytes(source), 'merge');

    expect(findRecord(target.database, 'projects', 'project')).toMatchObject({
      isArchived: true,
    });
  });
});

describe('replace', () => {
  test('undoes later edits, additions and deletions', async () => {
    const { context, bytes } = await createChangedContext();

    await restoreBytes(context, bytes, 'replace');

    expect(listEntryIds(context)).toEqual(['entry']);
    expect(findRecord(context.database, 'clients', 'client')?.name).toBe(
      'Harbor Light Films',
    );
  });

  test('resets a setting that was at its default in the backup', async () => {
    const { context, bytes } = await createChangedContext();

    await restoreBytes(context, bytes, 'replace');

    expect(getSettings(context.database).logoMediaId).toBeNull();
  });

  test('can be undone from its safety backup', async () => {
    const { context, bytes } = await createChangedContext();
    await restoreBytes(context, bytes, 'replace');
    const [safetyBackup] = listSafetyBackups(context.services.files);

    await restoreBackup(context, {
      uri: safetyBackup?.uri ?? '',
      mode: 'replace',
    });

    expect(listEntryIds(context)).toEqual(['later']);
    expect(getSettings(context.database).logoMediaId).toBe('logo.png');
  });

  test('keeps the three newest safety backups', async () => {
    const { context, bytes } = await createChangedContext();
    const startMs = context.services.clock.getTimeMs();

    for (let index = 0; index < 4; index += 1) {
      await restoreBytes(context, bytes, 'replace');
    }

    expect(
      listSafetyBackups(context.services.files).map(
        ({ createdAtMs }) => createdAtMs - startMs,
      ),
    ).toEqual([3, 2, 1]);
  });

  test('is refused while a timer runs', async () => {
    const { context, bytes } = await createChangedContext();
    clockIn(context, { projectId: 'project' });

    await expect(restoreBytes(context, bytes, 'replace')).rejects.toMatchObject(
      { code: 'restoreWhileClockedIn' },
    );
  });

  test('stops when a record arrives that the safety backup lacks', async () => {
    const { context, bytes } = await createChangedContext();
    const pulledEntry = buildTimeEntry({ id: 'pulled', date: '2027-01-08' });

    const { files } = context.services;
    const { move } = files;
    // The safety backup is moved to its URI once it is complete.
    files.move = (sourceUri, targetUri) => {
      saveRecords(context.database, { timeEntries: [pulledEntry] });
      return move(sourceUri, targetUri);
    };

    const restore = restoreBytes(context, bytes, 'replace');

    await expect(restore).rejects.toMatchObject({ code: 'restoreInterrupted' });
    expect(listEntryIds(context)).toEqual(['later', 'pulled']);
  });
});

describe('preview', () => {
  test('counts what a replace adds, changes and removes', async () => {
    const { context, bytes } = await createChangedContext();
    const uri = await writePickedFile(context, bytes);

    const { changes } = await previewRestore(context, { uri });

    expect(changes.replace).toMatchObject([
      { label: 'Clients', added: 0, changed: 1, removed: 0 },
      { label: 'Time entries', added: 1, changed: 0, removed: 1 },
      { label: 'Settings and logo', changed: 1 },
    ]);
  });

  test('lists no change for the merge of an older backup', async () => {
    const { context, bytes } = await createChangedContext();
    const uri = await writePickedFile(context, bytes);

    expect((await previewRestore(context, { uri })).changes.merge).toEqual([]);
  });

  test('counts the records that a merge leaves deleted', async () => {
    const { context, bytes } = await createChangedContext();
    const uri = await writePickedFile(context, bytes);

    expect((await previewRestore(context, { uri })).deletedSinceCount).toBe(1);
  });

  test('does not take an install that a replace emptied for a fresh one', async () => {
    const context = await createPopulatedContext();
    const emptyBackup = await createBackupBytes(await createTestContext());
    await restoreBytes(context, emptyBackup, 'replace');
    const [{ uri = '' } = {}] = listSafetyBackups(context.services.files);

    expect((await previewRestore(context, { uri })).isFreshInstall).toBe(false);
  });

  test('counts the records that only a newer version can read', async () => {
    const source = await createPopulatedContext();
    source.database.write(({ putEnvelope, createClock }) =>
      putEnvelope(
        {
          collection: 'estimates',
          id: 'estimate',
          fields: { total: 1 },
          updatedAt: createClock(),
          fieldUpdatedAt: {},
          deletedAt: null,
        },
        { isQueued: false },
      ),
    );
    const target = await createTestContext();
    const uri = await writePickedFile(target, await createBackupBytes(source));

    expect((await previewRestore(target, { uri })).unreadableCount).toBe(1);
  });
});
