// Collects drizzle-kit's SQL files into one JSON file, since the phone bundle cannot read a directory.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const statements = migrations.map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
