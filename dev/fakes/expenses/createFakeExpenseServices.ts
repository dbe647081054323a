import { getToday } from '../../../utils/wallClock';
import { createFakeReceiptCamera } from './createFakeReceiptCamera';
import { createFakeTripTracker } from './createFakeTripTracker';
import { drawReceipt, redrawImage } from './drawReceipt';
import { createSampleReceipt, layOutReceipt } from './sampleReceipt';
import type { ReceiptRow } from './sampleReceipt';
import type { PhotoSource } from '../../../models/services/expenseServices';
import type { FakeEnvironment } from '../core/createFakeCoreServices';

/** The camera sees one fixed receipt, and the reader returns its text for any image. */
export function createFakeExpenseServices({ core, host }: FakeEnvironment) {
  let receiptRows: ReceiptRow[] | null = null;
  let isReaderFailing = false;
  const getRows = () =>
    receiptRows ?? createSampleReceipt(getToday(core.clock));

  async function writeTemporaryFile(bytes: Uint8Array): Promise<string> {
    const uri = core.files.getUri('cache', `${core.createId()}.jpg`);
    await core.files.write(uri, bytes);
    return uri;
  }
  const drawScene = () => drawReceipt(getRows());
  const takePhoto = async () => writeTemporaryFile(await drawScene());

  return {
    receiptReader: {
      readLines: async (imageUri: string) => {
        if (isReaderFailing) {
          throw new Error(`text recognition failed for imageUri ${imageUri}`);
        }
        return layOutReceipt(getRows());
      },
      setRows: (rows: ReceiptRow[]) => {
        receiptRows = rows;
      },
      setFailing: (value: boolean) => {
        isReaderFailing = value;
      },
    },
    receiptImages: {
      pick: async (source: PhotoSource) => {
        if (source === 'camera') {
          return takePhoto();
        }
        const file = await host.pickFile('image/*');
        return file && writeTemporaryFile(file.bytes);
      },
      clean: async (imageUri: string, rotationDegrees: number) => {
        const bytes = await core.files.readBytes(imageUri);
        return writeTemporaryFile(await redrawImage(bytes, rotationDegrees));
      },
    },
    ReceiptCamera: createFakeReceiptCamera(drawScene, takePhoto),
    tripTracker: createFakeTripTracker(),
  };
}
