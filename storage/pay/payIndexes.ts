import type { DerivedIndex } from '../database/types';

export const PAY_INDEXES: DerivedIndex[] = [];
