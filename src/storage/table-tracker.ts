// Drizzle quotes every table name, so these patterns find the tables of any statement that it builds.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

/** For each table that only triggers write, the tables that those triggers are on. */
const TRIGGER_SOURCES: Record<string, string[]> = { unloggedHorses: ['appointments', 'visits'] };

export interface TrackedStatement {
  sql: string;
  /** See `Database.runInPartition`. */
  partitionKey?: string;
}

/** The partition keys of each table that was accessed only by partition. Any other table counts as a whole. */
export type PartitionKeys = ReadonlyMap<string, ReadonlySet<string>>;

export interface TableAccess {
  tableNames: ReadonlySet<string>;
  partitionKeys: PartitionKeys;
}

function collectAccess(statements: TrackedStatement[], listTableNames: (sql: string) => string[]): TableAccess {
  const tableNames = new Set<string>();
  const partitionKeys = new Map<string, Set<string>>();
  for (const { sql, partitionKey } of statements) {
    for (const tableName of listTableNames(sql)) {
      if (partitionKey === undefined) partitionKeys.delete(tableName);
      else if (tableNames.has(tableName)) partitionKeys.get(tableName)?.add(partitionKey);
      else partitionKeys.set(tableName, new Set([partitionKey]));
      tableNames.add(tableName);
    }
  }
  return { tableNames, partitionKeys };
}

export function getReadAccess(statements: TrackedStatement[]): TableAccess {
  return collectAccess(statements, (sql) =>
    [...sql.matchAll(READ_TABLE_PATTERN)].flatMap((match) => TRIGGER_SOURCES[match[1]!] ?? match[1]!),
  );
}

export function getWriteAccess(statements: TrackedStatement[]): TableAccess {
  return collectAccess(statements, (sql) => WRITTEN_TABLE_PATTERN.exec(sql)?.slice(1) ?? []);
}

export function isReadAffected(read: TableAccess, write: TableAccess): boolean {
  return [...read.tableNames].some((tableName) => {
    if (!write.tableNames.has(tableName)) return false;
    const readKeys = read.partitionKeys.get(tableName);
    const writtenKeys = write.partitionKeys.get(tableName);
    return !readKeys || !writtenKeys || [...readKeys].some((key) => writtenKeys.has(key));
  });
}
