import { listGroups } from '../../storage/groups';
import { createTestContext } from '../../test/createTestContext';
import { moveGroup } from './moveGroup';
import { saveGroup } from './saveGroup';

test('moves a group ahead of the one created before it', async () => {
  const context = await createTestContext();
  saveGroup(context, { name: 'Set' });
  saveGroup(context, { name: 'Desk' });
  const groupId = saveGroup(context, { name: 'Road' });

  moveGroup(context, { groupId, toIndex: 1 });

  expect(listGroups(context.database).map(group => group.name)).toEqual([
    'Set',
    'Road',
    'Desk',
  ]);
});
