import {writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';

// As JSON, the migrations load the same way under Metro, Jest and plain Node.
const migrationsFolder = fileURLToPath(new URL('../app/db/migrations', import.meta.url));
const scripts = readMigrationFiles({migrationsFolder}).map(({sql}) => sql.join(''));
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
