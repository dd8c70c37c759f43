import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { installContent } from '@/services/content/content-installation';

let directoryPath;

const calculateMd5 = (content) => createHash('md5').update(content).digest('hex');
const createManifest = (content) => ({ contentHash: calculateMd5(content), byteCount: content.length });
const getPath = (fileName) => path.join(directoryPath, fileName);
const readAllFiles = () => fs.readdirSync(directoryPath).map((fileName) => fs.readFileSync(getPath(fileName), 'utf8'));

function installTestContent(content, copyFile = async (filePath) => fs.writeFileSync(filePath, content)) {
  const directory = {
    listFileNames: () => fs.readdirSync(directoryPath),
    getByteCount: (fileName) => fs.statSync(getPath(fileName)).size,
    calculateMd5: (fileName) => calculateMd5(fs.readFileSync(getPath(fileName))),
    copyBundledFile: (fileName) => copyFile(getPath(fileName)),
    renameFile: (fileName, newFileName) => fs.renameSync(getPath(fileName), getPath(newFileName)),
    deleteFile: (fileName) => fs.rmSync(getPath(fileName)),
  };
  return installContent(directory, createManifest(content));
}

beforeEach(() => {
  directoryPath = fs.mkdtempSync(path.join(tmpdir(), 'content-installation-'));
});

afterEach(() => fs.rmSync(directoryPath, { recursive: true }));

test('the first launch installs the bundled file', async () => {
  const fileName = await installTestContent('version 1');
  expect(fs.readFileSync(getPath(fileName), 'utf8')).toBe('version 1');
});

test('a later launch copies nothing', async () => {
  await installTestContent('version 1');
  const copyFile = jest.fn();
  await installTestContent('version 1', copyFile);
  expect(copyFile).not.toHaveBeenCalled();
});

test('an update of the same size replaces the old file', async () => {
  await installTestContent('version 1');
  await installTestContent('version 2');
  expect(readAllFiles()).toEqual(['version 2']);
});

test('a launch after the process died during the copy installs the whole file', async () => {
  void installTestContent('version 1', (filePath) => new Promise(() => fs.writeFileSync(filePath, 'vers')));
  await installTestContent('version 1');
  expect(readAllFiles()).toEqual(['version 1']);
});

test('a copy that fills the disk fails and leaves no file', async () => {
  const copyPartially = async (filePath) => {
    fs.writeFileSync(filePath, 'vers');
    throw new Error('ENOSPC');
  };
  await expect(installTestContent('version 1', copyPartially)).rejects.toThrow('ENOSPC');
  expect(readAllFiles()).toEqual([]);
});

test('a copy from a stale cache is refused', async () => {
  await expect(
    installTestContent('version 2', async (filePath) => fs.writeFileSync(filePath, 'version 1')),
  ).rejects.toThrow('MD5');
  expect(readAllFiles()).toEqual([]);
});

test('an installed file that was truncated is replaced', async () => {
  fs.truncateSync(getPath(await installTestContent('version 1')), 4);
  await installTestContent('version 1');
  expect(readAllFiles()).toEqual(['version 1']);
});
