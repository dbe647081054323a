import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { saveSettings } from '../operations/saveSettings';
import { createTestContext, saveRecords } from '../test/createTestContext';
import { buildExpense } from '../test/factories';
import { startRuntime } from '../test/renderApp';
import { useGetSettingsQuery } from './coreApi';
import { useListExpensesInfiniteQuery } from './expensesApi';
import { ScreenVisibilityContext } from './ScreenVisibilityContext';
import type { TestRuntime } from '../test/renderApp';

async function startDevice(): Promise<TestRuntime> {
  const context = await createTestContext({
    expenses: Array.from({ length: 120 }, (_, index) =>
      buildExpense({ id: `expense-${index}` }),
    ),
  });
  saveSettings(context, { businessName: 'Old' });
  return startRuntime(context);
}

/** Renders `useValue` in a screen, and collects the value of each render. */
async function renderInScreen<Value>(
  { store }: TestRuntime,
  useValue: () => Value,
) {
  const values: Value[] = [];
  let isVisible = true;
  const { result, rerender } = await renderHook(
    () => {
      const value = useValue();
      values.push(value);
      return value;
    },
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <Provider store={store}>
          <ScreenVisibilityContext value={isVisible}>
            {children}
          </ScreenVisibilityContext>
        </Provider>
      ),
    },
  );
  const setIsVisible = (value: boolean) => {
    isVisible = value;
    return rerender(undefined);
  };
  return { result, values, setIsVisible };
}

function useBusinessName(): string | undefined {
  return useGetSettingsQuery().currentData?.businessName;
}

async function renameWhileHidden() {
  const runtime = await startDevice();
  const hook = await renderInScreen(runtime, useBusinessName);
  await waitFor(() => expect(hook.result.current).toBe('Old'));
  await hook.setIsVisible(false);
  await act(async () => saveSettings(runtime, { businessName: 'New' }));
  return { ...hook, runtime };
}

test('does not run the query of a hidden screen after a commit', async () => {
  const { runtime } = await renameWhileHidden();

  expect(runtime.store.getState().api.queries).toEqual({});
});

test('goes from the last result to the current one with no loading state', async () => {
  const { result, values, setIsVisible } = await renameWhileHidden();
  values.length = 0;

  await setIsVisible(true);

  await waitFor(() => expect(result.current).toBe('New'));
  expect(values).not.toContain(undefined);
});

test('gives another screen no outdated result', async () => {
  const { runtime } = await renameWhileHidden();

  const { result, values } = await renderInScreen(runtime, useBusinessName);

  await waitFor(() => expect(result.current).toBe('New'));
  expect(values).not.toContain('Old');
});

test('loads as many rows as a paged query had before it was hidden', async () => {
  const runtime = await startDevice();
  const { result, setIsVisible } = await renderInScreen(runtime, () =>
    useListExpensesInfiniteQuery(''),
  );
  const listIds = () => result.current.data?.pages.flat().map(row => row.id);
  await waitFor(() => expect(listIds()).toHaveLength(50));
  await act(async () => result.current.fetchNextPage());
  await waitFor(() => expect(listIds()).toHaveLength(100));
  await setIsVisible(false);
  const newest = buildExpense({ id: 'newest', date: '2027-02-01' });
  await act(async () => saveRecords(runtime.database, { expenses: [newest] }));

  await setIsVisible(true);

  await waitFor(() => expect(listIds()?.[0]).toBe('newest'));
  expect(listIds()).toHaveLength(100);
});
