import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Passes TCP connections on to a port of this machine, and can be cut to play an outage. */
export async function startRelay(targetPort) {
  const sockets = new Set();
  const relay = createServer((incoming) => {
    const outgoing = connect(targetPort, '127.0.0.1');
    for (const socket of [incoming, outgoing]) {
      sockets.add(socket);
      socket.on('error', () => [incoming, outgoing].forEach((side) => side.destroy()));
      socket.on('close', () => sockets.delete(socket));
    }
    incoming.pipe(outgoing).pipe(incoming);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  return {
    port,
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    mend: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}
