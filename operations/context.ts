import type { Services } from '../models/services/services';
import type { Database } from '../storage/database/types';

/** The first parameter of every operation. */
export type Context = { database: Database; services: Services };
