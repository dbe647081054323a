import type { ComponentType } from 'react';

export type SocketHandlers = {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection fails, but not after `close`. */
  onClose: () => void;
};

export type Socket = { send: (text: string) => void; close: () => void };

export type QrScannerProps = { onScan: (text: string) => void };

export type SyncServices = {
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
  /** Fills its parent with the camera's picture. */
  QrScanner: ComponentType<QrScannerProps>;
};
