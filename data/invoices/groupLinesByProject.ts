import { groupBy } from '../../utils/collections';
import type {
  InvoiceContent,
  InvoiceLine,
} from '../../models/records/invoiceContent';

/** `title` is `null` on the only group of an invoice with at most one project. */
export function groupLinesByProject({
  lines,
  projects,
}: InvoiceContent): { title: string | null; lines: InvoiceLine[] }[] {
  if (projects.length <= 1) {
    return [{ title: null, lines }];
  }
  return [...groupBy(lines, line => line.projectId)].map(
    ([projectId, projectLines]) => ({
      title: projects.find(({ id }) => id === projectId)?.name ?? 'Other',
      lines: projectLines,
    }),
  );
}
