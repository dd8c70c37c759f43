import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Forwards a loopback port to `targetUrl`, so that a test can interrupt a service without stopping it. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isForwarding = true;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (data) => isForwarding && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer((client) => {
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  function stopListening() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stopListening);

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    stopListening,
    resumeListening: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    setForwarding(value: boolean) {
      isForwarding = value;
    },
  };
}
