import { sql, type RawBuilder } from 'kysely';

/** True if the uuid column `columnRef` is one of `ids`. */
export function buildIdFilter(columnRef: string, ids: string[]): RawBuilder<boolean> {
  // The subselect hides the array's length from the planner, which would otherwise plan a prepared
  // statement again for every short array.
  return sql`${sql.ref(columnRef)} = ANY ((SELECT ${ids}::uuid[])::uuid[])`;
}
