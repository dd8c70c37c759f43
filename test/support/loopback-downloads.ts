import fs from 'node:fs';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FileStore, TransferOutcome, TransferRequest } from '@/types/files';

export const MP3_BODY = Buffer.concat([Buffer.from('ID3'), Buffer.alloc(99_997, 1)]);

export const RESPONSES = {
  mp3: (response: ServerResponse) => response.writeHead(200, { 'Content-Length': MP3_BODY.length }).end(MP3_BODY),
  truncated: (response: ServerResponse) =>
    response
      .writeHead(200, { 'Content-Length': MP3_BODY.length })
      .write(MP3_BODY.subarray(0, 40_000), () => response.destroy()),
  stalled: (response: ServerResponse) =>
    response.writeHead(200, { 'Content-Length': MP3_BODY.length }).write(MP3_BODY.subarray(0, 40_000)),
  notFound: (response: ServerResponse) => response.writeHead(404).end('<html>Not found</html>'),
  loginPage: (response: ServerResponse) => response.writeHead(200).end('<!doctype html><title>Wi-Fi login</title>'),
  empty: (response: ServerResponse) => response.writeHead(200).end(),
};

/**
 * Starts an HTTP server on the loopback interface, and a `FileStore` over a temporary directory. The store sends every
 * transfer to that server, whatever the host in its URL.
 */
export async function startLoopbackDownloads() {
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'jeda-downloads-'));
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
  const listPaths = () =>
    (fs.readdirSync(rootDirectory, { recursive: true }) as string[])
      .filter((relativePath) => fs.statSync(resolvePath(relativePath)).isFile())
      .sort();
  const sumSizes = (paths: string[]) => paths.reduce((total, name) => total + fs.statSync(resolvePath(name)).size, 0);

  const handleRequest: RequestListener = (request, response) => {
    const fileName = path.basename(request.url ?? '');
    loopback.requestedNames.push(fileName);
    (loopback.responseByName[fileName] ?? loopback.defaultResponse)(response);
  };
  const server = createServer(handleRequest);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function transferToFile(request: TransferRequest): Promise<TransferOutcome> {
    const filePath = resolvePath(request.path);
    try {
      const response = await fetch(origin + new URL(request.url).pathname, { signal: request.signal });
      if (!response.ok) return 'httpError';
      const totalBytes = Number(response.headers.get('Content-Length')) || null;
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, '');
      for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
        if (sumSizes(listPaths()) + chunk.length > loopback.capacityBytes) return 'diskFull';
        fs.appendFileSync(filePath, chunk);
        request.onProgress({ receivedBytes: fs.statSync(filePath).size, totalBytes });
      }
      return 'complete';
    } catch {
      return 'connectionError';
    }
  }

  const files = {
    transferToFile,
    getSize: async (name) =>
      fs.existsSync(resolvePath(name))
        ? sumSizes(listPaths().filter((storedPath) => storedPath === name || storedPath.startsWith(`${name}/`)))
        : null,
    listNames: async (name) => (fs.existsSync(resolvePath(name)) ? fs.readdirSync(resolvePath(name)) : []),
    deletePath: async (name) => fs.rmSync(resolvePath(name), { recursive: true, force: true }),
    moveFile: async (source, destination) => fs.renameSync(resolvePath(source), resolvePath(destination)),
    readFirstBytes: async (name, byteCount) => fs.readFileSync(resolvePath(name)).subarray(0, byteCount),
    getUri: (name) => `file://${resolvePath(name)}`,
    getFreeBytes: async () => loopback.reportedFreeBytes,
  } satisfies Partial<FileStore> as unknown as FileStore;

  const loopback = {
    files,
    listPaths,
    defaultResponse: RESPONSES.mp3 as (response: ServerResponse) => unknown,
    responseByName: {} as Record<string, (response: ServerResponse) => unknown>,
    requestedNames: [] as string[],
    /** A write beyond this total fails as on a full disk, whatever `reportedFreeBytes` says. */
    capacityBytes: Infinity,
    reportedFreeBytes: 8e9,
    close: async () => {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
      fs.rmSync(rootDirectory, { recursive: true });
    },
  };
  return loopback;
}

export type LoopbackDownloads = Awaited<ReturnType<typeof startLoopbackDownloads>>;

/** Resolves when `isMet` returns true. The test's own timeout ends a wait that never does. */
export async function waitUntil(isMet: () => unknown) {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 2));
}
