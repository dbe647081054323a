import { z } from 'zod';
import { calendarDateSchema } from '../../models/time';
import {
  createNameField,
  createNumberField,
  createRateField,
} from '../forms/fieldSchemas';
import { multiplyRate } from '../money/arithmetic';
import type { Rate } from '../../models/money';
import type { FlatItem } from '../../models/records/flatItem';
import type { CalendarDate } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

export function priceFlatItem(
  quantityHundredths: number,
  unitRate: Rate,
): FlatItem['price'] {
  const amount = multiplyRate(unitRate, quantityHundredths, 100);
  return { quantityHundredths, unitRate, amount };
}

export function createFlatItemFormSchema(formatter: Formatter) {
  return z.object({
    description: createNameField('Say what this is for.'),
    date: calendarDateSchema,
    price: z
      .object({
        quantity: createNumberField(formatter, {
          scale: 2,
          minimum: 1,
          maximum: 10_000_00,
        }),
        unitRate: z
          .string()
          .trim()
          .min(1, 'Enter the price.')
          .pipe(createRateField(formatter)),
      })
      .transform(({ quantity, unitRate }) => priceFlatItem(quantity, unitRate)),
  });
}

export function getFlatItemFormValues(
  formatter: Formatter,
  item: FlatItem | null,
  today: CalendarDate,
): z.input<ReturnType<typeof createFlatItemFormSchema>> {
  return {
    description: item?.description ?? '',
    date: item?.date ?? today,
    price: {
      quantity: formatter.formatInput(item?.price.quantityHundredths ?? 100, 2),
      unitRate: item ? formatter.formatRateInput(item.price.unitRate) : '',
    },
  };
}
