import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './database/migrator.js';
import { runEntryPoint } from './lifecycle.js';

runEntryPoint('Migration failed', async () => {
  const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
