import type { SocketMessage } from '@core/api/events';
import type { WebSocket } from '@fastify/websocket';

const largestBacklogBytes = 1024 ** 2;

export function sendTo(socket: WebSocket, message: SocketMessage): void {
  // A client that has stopped reading must not fill our memory; it refetches when it reconnects.
  if (socket.bufferedAmount > largestBacklogBytes) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Open sockets by user or by link, each with the token that it gave. */
export class SocketGroups {
  private readonly groups = new Map<string, Map<WebSocket, string>>();

  get ids(): string[] {
    return [...this.groups.keys()];
  }

  get isEmpty(): boolean {
    return this.groups.size === 0;
  }

  add(id: string, socket: WebSocket, token: string): void {
    const group = this.groups.get(id) ?? new Map<WebSocket, string>();
    this.groups.set(id, group.set(socket, token));
    socket.once('close', () => {
      group.delete(socket);
      if (group.size === 0) this.groups.delete(id);
    });
  }

  send(id: string, message: SocketMessage): void {
    for (const socket of this.groups.get(id)?.keys() ?? []) sendTo(socket, message);
  }

  /** Closes the group's sockets whose token no longer opens anything. */
  async closeInvalid(
    id: string,
    isValid: (token: string) => Promise<unknown>,
    closeCode: number,
  ): Promise<void> {
    const entries = [...(this.groups.get(id) ?? [])];
    for (const token of new Set(entries.map(([, token]) => token)))
      if (!(await isValid(token)))
        for (const [socket, given] of entries) if (given === token) socket.close(closeCode);
  }
}
