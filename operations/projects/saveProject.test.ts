import { NEW_RECORD_ID } from '../../data/projects/projectForm';
import { getRecord, listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { createTestContext } from '../../test/createTestContext';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { clockIn } from '../timer/clockIn';
import { deleteProject } from './deleteProject';
import { loadProjectEdit } from './loadProjectEdit';
import { saveProject } from './saveProject';

const withNewClient = buildProject({ clientId: NEW_RECORD_ID });

test('uses the client that already has the typed name', async () => {
  const context = await createTestContext({ clients: [buildClient()] });

  const id = saveProject(context, {
    fields: withNewClient,
    newClientName: 'harbor light films',
  });

  expect(getRecord(context.database, 'projects', id).clientId).toBe('client');
});

test('creates no client when the project cannot be saved', async () => {
  const context = await createTestContext();
  const fields = { ...withNewClient, terms: [] };

  expect(() =>
    saveProject(context, { fields, newClientName: 'Alder' }),
  ).toThrow();
  expect(listRecords(context.database, 'clients')).toEqual([]);
});

test('refuses to archive a project whose timer is running', async () => {
  const context = await createTestContext({ projects: [buildProject()] });
  clockIn(context, { projectId: 'project' });

  expect(() =>
    saveProject(context, { id: 'project', fields: { isArchived: true } }),
  ).toThrow(expect.objectContaining({ code: 'projectTimerRunning' }));
});

test.each([
  ['an entry', { timeEntries: [buildTimeEntry()] }],
  ['an expense', { expenses: [buildExpense()] }],
])('refuses to delete a project with %s', async (_, records) => {
  const context = await createTestContext({
    projects: [buildProject()],
    ...records,
  });

  expect(() => deleteProject(context, 'project')).toThrow(
    expect.objectContaining({ code: 'projectHasRecords' }),
  );
});

test('lists projects by group once the first group is created with one', async () => {
  const context = await createTestContext();

  saveProject(context, {
    fields: buildProject({ groupId: NEW_RECORD_ID }),
    newGroupName: 'On set',
  });

  expect(getSettings(context.database).projectGrouping).toBe('group');
});

test('gives a new project a color that no other has', async () => {
  const context = await createTestContext({
    projects: [buildProject({ color: 'blue' })],
  });

  expect(loadProjectEdit(context, {})?.leastUsedColor).toBe('purple');
});
