import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicenses } from './licenses/collect-licenses';

const OUTPUT_PATH = 'assets/generated/licenses.json';

const licenseList = collectLicenses('.');
const text = JSON.stringify(licenseList);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, text);
console.log(
  `Wrote licenses.json (${licenseList.packages.length} packages, ${licenseList.texts.length} texts, ${Buffer.byteLength(text)} bytes).`,
);
