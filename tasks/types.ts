import type { Context } from '../operations/context';
import type { RunningListeners } from '../operations/listeners';

/** A task awaits `waitUntilIdle` last, because the system may then suspend the process. */
export type LoadRuntime = () => Promise<Context & RunningListeners>;
