import { act, screen } from '@testing-library/react-native';
import { deleteProject } from '../../operations/projects/deleteProject';
import { buildClient, buildProject } from '../../test/factories';
import { pressButton, renderApp } from '../../test/renderApp';
import { openProject } from '../../test/timeActions';

test('shows the not-found state in a list whose project is deleted', async () => {
  const project = buildProject();
  const runtime = await renderApp({
    records: { clients: [buildClient()], projects: [project] },
  });
  await openProject();
  await pressButton('Templates');
  await screen.findByText('No templates yet');

  await act(() => deleteProject(runtime, project.id));

  expect(await screen.findByText('This is no longer here')).toBeVisible();
});
