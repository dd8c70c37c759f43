import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config.js';

/** Longer than the model timeout, so every request in flight completes. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens until SIGINT or SIGTERM, then completes the requests in flight and exits. Resolves to the base URL. */
export async function listenUntilShutdown(app: FastifyInstance, config: ServerConfig): Promise<string> {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error, signal }) => {
    app.log[error ? 'fatal' : 'info']({ err: error, signal }, 'Shutting down');
    // close() waits for open connections, and a connection stays open for keepAliveTimeout after its last response.
    app.server.keepAliveTimeout = 1;
    await app.close();
  });
  return app.listen({ host: config.HOST, port: config.PORT });
}

/** Runs the `main` function of an entry point. If it fails, prints `failureMessage` with the cause and exits with 1. */
export function runEntryPoint(failureMessage: string, main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    // An AggregateError of a failed connection has a code and an empty message.
    console.error(`${failureMessage}: ${error.message || error.code}`);
    process.exit(1);
  });
}
