import { loadCredentials } from './credentials';
import type { Socket } from '../models/services/syncServices';
import type { Context } from '../operations/context';

export type SignalListener = {
  /** Does nothing while connected. */
  connect: () => Promise<void>;
  disconnect: () => void;
};

type SignalHandlers = {
  /** The connection is ready, or another device changed something. */
  onSignal: () => void;
  onDisconnect: () => void;
};

export function createSignalListener(
  context: Context,
  { onSignal, onDisconnect }: SignalHandlers,
): SignalListener {
  const { database, services } = context;
  let socket: Socket | null = null;
  // A disconnect while the credentials load must cancel that connect.
  let isConnectionExpected = false;

  return {
    connect: async () => {
      isConnectionExpected = true;
      const { address, key } = await loadCredentials(context);
      if (socket || !isConnectionExpected) {
        return;
      }
      const url = `${address.replace(/^http/, 'ws')}/sync/signals`;
      socket = services.openSocket(url, {
        onOpen: () =>
          socket?.send(JSON.stringify({ key, deviceId: database.deviceId })),
        onMessage: onSignal,
        onClose: () => {
          socket = null;
          onDisconnect();
        },
      });
    },
    disconnect: () => {
      isConnectionExpected = false;
      socket?.close();
      socket = null;
    },
  };
}
