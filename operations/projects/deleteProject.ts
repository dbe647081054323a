import { AppError } from '../../data/errors/AppError';
import { getProjectUsage } from '../../storage/pay/getProjectUsage';
import type { Context } from '../context';

export function deleteProject({ database }: Context, projectId: string): void {
  database.write(transaction => {
    if (getProjectUsage(transaction, projectId).hasRecords) {
      throw new AppError(
        'projectHasRecords',
        `project ${projectId} has records or a running timer`,
      );
    }
    transaction.remove('projects', projectId);
  });
}
