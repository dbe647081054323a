import { createPlaceholderPdf } from './createPlaceholderPdf';
import FakeDocumentPreview from './FakeDocumentPreview';
import type { PrintDocument } from '../../../models/print';
import type {
  InvoiceServices,
  MailMessage,
  MailOutcome,
  PickedImage,
} from '../../../models/services/invoiceServices';
import type { FakeEnvironment } from '../core/createFakeCoreServices';

/** Each message is sent, until `setBehavior` says otherwise. */
function createFakeMail({ core }: FakeEnvironment) {
  const messages: MailMessage[] = [];
  let behavior: 'send' | 'cancel' | 'noAccount' = 'send';
  return {
    listComposed: () => messages,
    setBehavior: (value: typeof behavior) => {
      behavior = value;
    },
    isAvailable: async () => behavior !== 'noAccount',
    compose: async (message: MailMessage): Promise<MailOutcome> => {
      messages.push(message);
      if (core.platform === 'android') {
        return 'unknown';
      }
      return behavior === 'send' ? 'sent' : 'cancelled';
    },
  };
}

function createFakePrint({ core }: FakeEnvironment) {
  const documents: PrintDocument[] = [];
  return {
    listPrinted: () => documents,
    writePdf: async (document: PrintDocument, targetUri: string) => {
      documents.push(document);
      await core.files.write(targetUri, createPlaceholderPdf());
    },
  };
}

export function createFakeInvoiceServices(environment: FakeEnvironment) {
  const { core, host } = environment;
  return {
    print: createFakePrint(environment),
    mail: createFakeMail(environment),
    pickLogo: async (): Promise<PickedImage | null> => {
      const file = await host.pickFile('image/png,image/jpeg');
      if (!file) {
        return null;
      }
      const uri = core.files.getUri('cache', file.name);
      await core.files.write(uri, file.bytes);
      return { uri, extension: file.mimeType === 'image/png' ? 'png' : 'jpg' };
    },
    DocumentPreview: FakeDocumentPreview,
  } satisfies InvoiceServices;
}
