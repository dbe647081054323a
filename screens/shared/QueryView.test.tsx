import { fireEvent, render, screen } from '@testing-library/react-native';
import Text from '../../components/Text';
import { AppError } from '../../data/errors/AppError';
import QueryView from './QueryView';

async function renderQuery(state: {
  data?: string | null;
  currentData?: string;
  error?: Error;
}) {
  const refetch = jest.fn();
  await render(
    <QueryView
      query={{ ...state, refetch }}
      screen={{ variant: 'pushed', title: 'Project' }}
      notFoundTitle="Project not found"
    >
      {name => <Text>{name}</Text>}
    </QueryView>,
  );
  return refetch;
}

test('keeps the back button while loading', async () => {
  await renderQuery({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('shows the not-found state for null', async () => {
  await renderQuery({ data: null });

  expect(screen.getByText('Project not found')).toBeOnTheScreen();
});

test('shows the not-found state for a recordNotFound error', async () => {
  await renderQuery({ error: new AppError('recordNotFound', 'no project') });

  expect(screen.getByText('Project not found')).toBeOnTheScreen();
});

test('offers to retry a failed load', async () => {
  const refetch = await renderQuery({ error: new Error('disk I/O error') });

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps loaded content when a refetch fails', async () => {
  await renderQuery({
    data: 'Pilot',
    currentData: 'Pilot',
    error: new Error('disk I/O error'),
  });

  expect(screen.getByText('Pilot')).toBeOnTheScreen();
});
