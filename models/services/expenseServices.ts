import type { ComponentType, Ref } from 'react';
import type { RecognizedLine } from '../receipt';
import type { GpsPoint } from '../recordingTrip';

export type ReceiptReader = {
  readLines: (imageUri: string) => Promise<RecognizedLine[]>;
};

export type PhotoSource = 'camera' | 'library';

export type ReceiptImages = {
  /** Resolves to the URI of a temporary file, or `null` when the user cancels. */
  pick: (source: PhotoSource) => Promise<string | null>;
  /** Writes an upright, downscaled JPEG without metadata to a temporary file. */
  clean: (imageUri: string, rotationDegrees: number) => Promise<string>;
};

export type ReceiptCameraHandle = {
  /** Resolves to the URI of a temporary file. */
  takePhoto: () => Promise<string>;
};

export type ReceiptCameraProps = {
  ref: Ref<ReceiptCameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export type TripTracker = {
  /** Must be called at start-up, because the system may launch the app to deliver points. */
  setPointHandler: (handler: (points: GpsPoint[]) => Promise<void>) => void;
  isLocationEnabled: () => Promise<boolean>;
  /** Starts or restarts updates, which continue in the background. Needs the foreground. */
  start: () => Promise<void>;
  /** Does nothing when updates are stopped. */
  stop: () => Promise<void>;
};

export type ExpenseServices = {
  receiptReader: ReceiptReader;
  receiptImages: ReceiptImages;
  ReceiptCamera: ComponentType<ReceiptCameraProps>;
  tripTracker: TripTracker;
};
