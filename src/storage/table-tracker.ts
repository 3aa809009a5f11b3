// Drizzle quotes every table name, so these patterns find the tables of any statement that it builds.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

/** For each table that only triggers write, the tables that those triggers are on. */
const TRIGGER_SOURCES: Record<string, string[]> = { unloggedHorses: ['appointments', 'visits'] };

export function listReadTables(statements: string[]): Set<string> {
  const matches = statements.flatMap((statement) => [...statement.matchAll(READ_TABLE_PATTERN)]);
  return new Set(matches.flatMap((match) => TRIGGER_SOURCES[match[1]!] ?? match[1]!));
}

export function listWrittenTables(statements: string[]): Set<string> {
  return new Set(statements.flatMap((statement) => WRITTEN_TABLE_PATTERN.exec(statement)?.[1] ?? []));
}
