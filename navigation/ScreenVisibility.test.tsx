import { act, screen } from '@testing-library/react-native';
import { saveRecords } from '../test/createTestContext';
import { buildExpense } from '../test/factories';
import { openTab, renderApp } from '../test/renderApp';

async function renameExpenseInHiddenTab() {
  const runtime = await renderApp({
    records: { expenses: [buildExpense({ merchant: 'Old merchant' })] },
  });
  await openTab('Receipts');
  await screen.findByText('Old merchant');
  await openTab('Projects');
  await act(async () =>
    saveRecords(runtime.database, {
      expenses: [buildExpense({ merchant: 'New merchant' })],
    }),
  );
  return runtime;
}

test('does not run the queries of a hidden tab', async () => {
  const { store } = await renameExpenseInHiddenTab();

  expect(store.getState().api.queries).not.toHaveProperty(['listExpenses("")']);
});

test('has the current data when a tab is shown, without waiting for a frame', async () => {
  await renameExpenseInHiddenTab();

  await openTab('Receipts');

  expect(screen.getByText('New merchant')).toBeOnTheScreen();
});
