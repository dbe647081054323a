import type { ComponentType } from 'react';
import type { PrintDocument } from '../print';

export type MailMessage = {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUris: string[];
};

/** Android's composer does not report whether the message was sent. */
export type MailOutcome = 'sent' | 'cancelled' | 'unknown';

export type PickedImage = { uri: string; extension: 'jpg' | 'png' };

export type DocumentPreviewProps = { document: PrintDocument };

export type InvoiceServices = {
  print: {
    /** Replaces the file at `targetUri`. */
    writePdf: (document: PrintDocument, targetUri: string) => Promise<void>;
  };
  mail: {
    isAvailable: () => Promise<boolean>;
    compose: (message: MailMessage) => Promise<MailOutcome>;
  };
  /** Opens the photo library. Resolves to a scaled-down copy, or `null` when cancelled. */
  pickLogo: () => Promise<PickedImage | null>;
  /** Fills its parent with the pages, fitted to its width. */
  DocumentPreview: ComponentType<DocumentPreviewProps>;
};
