import type { Amount } from './money';
import type { Project } from './records/project';

export type ProjectSummary = Project & {
  /** Empty while the client has not reached this device. */
  clientName: string;
  unbilledAmount: Amount;
};
