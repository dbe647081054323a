import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useFormatter } from '../../../context/useFormatter';
import { useSettings } from '../../../context/useSettings';
import { useToday } from '../../../context/useToday';
import {
  getBuilderFormValues,
  readBuilderTotals,
  readPerDiemAdjustments,
} from '../../../data/invoices/forms/builderForm';
import { createBuilderFormSchema } from '../../../data/invoices/forms/builderFormSchema';
import {
  getPeriodRange,
  listSelectableItems,
} from '../../../data/invoices/forms/selection';
import {
  useListBillableItemsQuery,
  useQuoteInvoiceQuery,
} from '../../../store/invoicesApi';
import type {
  BuilderFormResult,
  BuilderFormValues,
} from '../../../data/invoices/forms/builderFormSchema';
import type { SelectableItem } from '../../../data/invoices/forms/selection';
import type { TotalsContent } from '../../../data/invoices/labels';
import type {
  BillableItem,
  InvoiceDraft,
  ProjectPerDiemPrice,
} from '../../../models/invoiceDraft';
import type { Project } from '../../../models/records/project';

export type BuilderControl = Control<
  BuilderFormValues,
  unknown,
  BuilderFormResult
>;
export type BuilderFormMethods = UseFormReturn<
  BuilderFormValues,
  unknown,
  BuilderFormResult
>;

type Builder = {
  form: BuilderFormMethods;
  values: BuilderFormValues;
  itemsQuery: {
    data?: BillableItem[];
    currentData?: BillableItem[];
    error?: unknown;
    refetch: () => unknown;
  };
  /** The items within the chosen dates. */
  items: SelectableItem[];
  recordIds: string[];
  perDiemPrices: ProjectPerDiemPrice[];
  totals: TotalsContent;
};

/** The builder's form, with what it currently selects and costs. */
export function useBuilderForm(
  draft: InvoiceDraft,
  projects: Project[],
  preselectedIds: string[] | null,
): Builder {
  const formatter = useFormatter();
  const { weekStartDay } = useSettings();
  const today = useToday();
  const schema = useMemo(() => createBuilderFormSchema(formatter), [formatter]);
  const projectIds = projects.map(project => project.id);
  const form: BuilderFormMethods = useForm({
    resolver: zodResolver(schema),
    defaultValues: getBuilderFormValues(formatter, draft, projectIds),
  });
  // Every field has a default, so the watched values are complete.
  const values = useWatch({ control: form.control }) as BuilderFormValues;

  const { clientId, projectId, toggledIds } = values;
  const scope = { invoiceId: draft.invoiceId, clientId, projectId };
  const itemsQuery = useListBillableItemsQuery(scope);
  const items = listSelectableItems(itemsQuery.data ?? [], preselectedIds, {
    range: getPeriodRange(values, today, weekStartDay),
    toggledIds,
  });
  const recordIds = items.filter(item => item.isSelected).map(item => item.id);
  const { data: quote } = useQuoteInvoiceQuery({
    ...scope,
    recordIds,
    perDiemAdjustments: readPerDiemAdjustments(schema, values.perDiems),
  });

  return {
    form,
    values,
    itemsQuery,
    items,
    recordIds,
    perDiemPrices: quote?.perDiemPrices ?? [],
    totals: readBuilderTotals(schema, values, quote?.lines ?? []),
  };
}
