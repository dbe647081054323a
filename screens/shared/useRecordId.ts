import { useState } from 'react';
import { useServices } from '../../context/useServices';

/** Returns `storedId`, or one new id per mount, so that a repeated save of a form adds no second record. */
export function useRecordId(storedId?: string): string {
  const { createId } = useServices();
  const [newId] = useState(createId);
  return storedId ?? newId;
}
