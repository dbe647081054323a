import { buildProject } from '../../test/factories';
import { ZERO_AMOUNT } from '../money/arithmetic';
import {
  groupProjectsByClient,
  groupProjectsByGroup,
  searchProjects,
} from './groupProjects';
import type { ProjectSummary } from '../../models/projectSummary';

function buildSummary(fields: Partial<ProjectSummary>): ProjectSummary {
  return {
    ...buildProject(),
    clientName: 'Harbor',
    unbilledAmount: ZERO_AMOUNT,
    ...fields,
  };
}

test('finds a project by words of its name and client, without accents', () => {
  const cafe = buildSummary({ name: 'Café Spot' });
  const pilot = buildSummary({ name: 'Pilot' });

  expect(searchProjects([cafe, pilot], 'harbor CAFE')).toEqual([cafe]);
});

test('orders clients alphabetically', () => {
  const sections = groupProjectsByClient([
    buildSummary({ clientId: 'summit', clientName: 'Summit' }),
    buildSummary({ clientId: 'alder', clientName: 'alder' }),
  ]);

  expect(sections.map(section => section.title)).toEqual(['alder', 'Summit']);
});

test('lists a project of a deleted group last, without a group', () => {
  const sections = groupProjectsByGroup(
    [buildSummary({ groupId: 'deleted' }), buildSummary({ groupId: 'set' })],
    [{ id: 'set', name: 'On set', sortOrder: 0 }],
  );

  expect(sections.map(section => section.title)).toEqual([
    'On set',
    'No group',
  ]);
});
