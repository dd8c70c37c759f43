import { once } from 'es-toolkit';

import { openBuiltContentDatabase } from '@/scripts/content/open-content-database';

/** Returns the real content database, opened once per test file. Run `npm run build:content` first. */
export const openTestContentDatabase = once(openBuiltContentDatabase);
