import { Column, is, sql, type GetColumnData, type SQL } from 'drizzle-orm';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';

// Without a JIT, Drizzle takes microseconds to map each cell and to render each column reference. A read of hundreds
// of rows therefore has SQLite build its result as one JSON value, which the engine's native JSON.parse decodes.

type Field = Column | SQL;

type JsonRow<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends Column
    ? GetColumnData<Fields[Name]>
    : Fields[Name] extends SQL<infer Value>
      ? Value
      : never;
};

const dialect = new SQLiteSyncDialect();

/** Renders a constant `fragment` to text once, with its parameters inlined. Call it at module level. */
export function prerenderSql<Value>(fragment: SQL<Value>): SQL<Value> {
  return sql.raw(dialect.sqlToQuery(sql`${fragment}`.inlineParams()).sql) as SQL<Value>;
}

function toJsonValue(field: Field): Field {
  if (!is(field, Column)) return field;
  if (field.dataType === 'boolean') return sql`json(iif(${field}, 'true', 'false'))`;
  return field.dataType === 'json' ? sql`json(${field})` : field;
}

/** Like `prerenderSql`, for an object with a property for each of `fields`. */
export function buildJsonObject<Fields extends Record<string, Field>>(fields: Fields): SQL<JsonRow<Fields>> {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${name}, ${toJsonValue(field)}`);
  return prerenderSql(sql<JsonRow<Fields>>`json_object(${sql.join(pairs, sql`, `)})`);
}

/** Selects `value` as one cell for each row. */
export function selectJson<Value>(value: SQL<Value>): SQL<Value> {
  return sql`${value}`.mapWith((text: string): Value => JSON.parse(text));
}

/** Aggregates the rows of a select into one array of `element`. */
export function aggregateJsonArray<Element>(element: SQL<Element>, order?: Field): SQL<Element[]> {
  const orderClause = order && sql` order by ${order}`;
  return selectJson(sql<Element[]>`json_group_array(${element}${orderClause})`);
}
