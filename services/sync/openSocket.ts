import type {
  Socket,
  SocketHandlers,
} from '../../models/services/syncServices';

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return {
    send: text => socket.send(text),
    close: () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
