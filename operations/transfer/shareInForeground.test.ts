import { createTestContext } from '../../test/createTestContext';
import { shareInForeground } from './shareInForeground';

test('opens the share sheet only after the return to the foreground', async () => {
  const context = await createTestContext();
  const { appState } = context.services;
  const foregroundStates: boolean[] = [];
  context.services.shareFile = async () => {
    foregroundStates.push(appState.isForeground());
  };
  appState.setForeground(false);

  const sharing = shareInForeground(
    context,
    'file:///a.zip',
    'application/zip',
  );
  appState.setForeground(true);
  await sharing;

  expect(foregroundStates).toEqual([true]);
});
