import { z } from 'zod';
import { allowEmpty, createAmountField } from '../forms/fieldSchemas';
import { findChosenArea } from './findDailyRate';
import { ZIP_PATTERN } from './findPerDiemAreas';
import type { PerDiemArea } from '../../models/perDiem';
import type { ProjectPerDiem } from '../../models/records/projectPerDiem';
import type { NumberFormatter } from '../format/createNumberFormatter';

export type PerDiemFormValues = {
  zip: string;
  areaId: string | null;
  agreedAmount: string;
  isTravelDayReduced: boolean;
};

export function toPerDiemFormValues(
  formatter: NumberFormatter,
  perDiem: ProjectPerDiem | null,
): PerDiemFormValues {
  return {
    zip: perDiem?.zip ?? '',
    areaId: perDiem?.areaId ?? null,
    agreedAmount: perDiem?.agreedAmount
      ? formatter.formatAmountInput(perDiem.agreedAmount)
      : '',
    isTravelDayReduced: perDiem?.isTravelDayReduced ?? false,
  };
}

/** `areas` are those of the typed ZIP. Without one of them, an amount is required. */
export function createPerDiemFormSchema(
  formatter: NumberFormatter,
  areas: PerDiemArea[],
): z.ZodType<ProjectPerDiem, PerDiemFormValues> {
  return z
    .object({
      zip: allowEmpty(
        z.string().trim().regex(ZIP_PATTERN, 'Enter a 5-digit ZIP code.'),
      ),
      areaId: z.string().nullable(),
      agreedAmount: allowEmpty(createAmountField(formatter)),
      isTravelDayReduced: z.boolean(),
    })
    .refine(form => form.agreedAmount !== null || areas.length > 0, {
      path: ['agreedAmount'],
      message: 'Enter the amount you get each day.',
    })
    .refine(
      form =>
        form.agreedAmount !== null ||
        areas.length === 0 ||
        findChosenArea(areas, form.areaId) !== undefined,
      {
        path: ['areaId'],
        message: 'This ZIP code has several rates. Choose one.',
      },
    )
    .transform(form => ({
      ...form,
      areaId: findChosenArea(areas, form.areaId)?.id ?? null,
    }));
}
