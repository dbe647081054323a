import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../context/ServicesContext';
import { createTestContext } from '../../test/createTestContext';
import { useRecordId } from './useRecordId';

async function renderRecordId(storedId?: string) {
  const { services } = await createTestContext();
  return renderHook(() => useRecordId(storedId), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
}

test('returns the id of a stored record', async () => {
  const { result } = await renderRecordId('stored');

  expect(result.current).toBe('stored');
});

test('keeps the id of a new record across renders', async () => {
  const { result, rerender } = await renderRecordId();
  const firstId = result.current;

  await rerender({});

  expect(result.current).toBe(firstId);
});
