import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy on loopback in front of the database, which a test can disconnect. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect({ host, port, noDelay: true }), socket, () => sockets.delete(socket));
  });
  const listen = (proxyPort: number) => once(server.listen(proxyPort, '127.0.0.1'), 'listening');
  await listen(0);
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxyPort}`;

  return {
    url: url.href,
    /** Resets every connection and refuses new ones. */
    disconnect: () => {
      server.close();
      for (const socket of sockets) socket.resetAndDestroy();
    },
    reconnect: () => listen(proxyPort),
  };
}
