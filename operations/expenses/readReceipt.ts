import { getMinorUnitDigits } from '../../data/money/currencies';
import { parseReceipt } from '../../data/receipts/parseReceipt';
import { getSettings } from '../../storage/settings';
import { addDays } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import type { ReceiptFields, RecognizedLine } from '../../models/receipt';
import type { Context } from '../context';

const RECEIPT_DECIMAL_DIGITS = 2;

async function readLines(
  { services }: Context,
  imageMediaId: string,
): Promise<RecognizedLine[]> {
  try {
    const imageUri = services.files.getUri('media', imageMediaId);
    return await services.receiptReader.readLines(imageUri);
  } catch (error) {
    services.logError(error);
    return [];
  }
}

/** Every field is `null` when the reader fails. */
export async function readReceipt(
  context: Context,
  imageMediaId: string,
): Promise<ReceiptFields> {
  const { database, services } = context;
  const fields = parseReceipt(await readLines(context, imageMediaId), {
    // The merchant's time zone can be a day ahead of the device's.
    latestDate: addDays(getToday(services.clock), 1),
    isDayFirst: (services.locale.regionCode ?? 'US') !== 'US',
  });
  const { currency } = getSettings(database);
  return getMinorUnitDigits(currency) === RECEIPT_DECIMAL_DIGITS
    ? fields
    : { ...fields, amount: null };
}
