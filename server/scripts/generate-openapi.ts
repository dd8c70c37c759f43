import { writeFile } from 'node:fs/promises';

import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';
import { fakeModel } from '../dev/fake-model.js';
import { buildApp, createContext } from '../src/app.js';
import { parseServerConfig } from '../src/config.js';

// The app handles no request here, so it connects to neither PostgreSQL nor SMTP.
const config = parseServerConfig(DEVELOPMENT_ENVIRONMENT);
const app = await buildApp(config, createContext(config, fakeModel));
await app.ready();
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
