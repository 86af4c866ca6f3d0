import type { SocketMessage } from '@core/api/events';
import type { WebSocket } from '@fastify/websocket';

export const tryAgainCode = 1013;
const largestBacklogBytes = 1024 ** 2;

export function sendTo(socket: WebSocket, message: SocketMessage): void {
  // A client that has stopped reading must not fill our memory; it refetches when it reconnects.
  if (socket.bufferedAmount > largestBacklogBytes) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Open sockets by user or by link, each with what it said in its hello. */
export class SocketGroups<Holder> {
  private readonly groups = new Map<string, Map<WebSocket, Holder>>();

  get ids(): string[] {
    return [...this.groups.keys()];
  }

  get isEmpty(): boolean {
    return this.groups.size === 0;
  }

  add(id: string, socket: WebSocket, holder: Holder): void {
    const group = this.groups.get(id) ?? new Map<WebSocket, Holder>();
    this.groups.set(id, group.set(socket, holder));
    socket.once('close', () => {
      group.delete(socket);
      if (group.size === 0) this.groups.delete(id);
    });
  }

  of(id: string): [WebSocket, Holder][] {
    return [...(this.groups.get(id) ?? [])];
  }

  send(id: string, message: SocketMessage): void {
    for (const [socket] of this.of(id)) sendTo(socket, message);
  }
}
