import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from './database.ts';

export interface Point {
  lat: number;
  lng: number;
}

/** References to a table's coordinate columns, such as `jobs.approxLat`. */
interface PointColumns {
  lat: string;
  lng: string;
}

// Slightly below the true 111.195, so that the bounding box always contains the circle.
const KM_PER_DEGREE = 111;

export function buildDistanceKm(columns: PointColumns, centre: Point): RawBuilder<number> {
  return sql`haversine_km(
    ${centre.lat}, ${centre.lng}, ${sql.ref(columns.lat)}, ${sql.ref(columns.lng)}
  )`;
}

export async function computeDistanceKm(db: Database, from: Point, to: Point): Promise<number> {
  const { distanceKm } = await db
    .selectNoFrom(
      sql<number>`haversine_km(${from.lat}, ${from.lng}, ${to.lat}, ${to.lng})`.as('distanceKm'),
    )
    .executeTakeFirstOrThrow();
  return distanceKm;
}

function buildLongitudeFilter(
  column: string,
  centre: Point,
  latDelta: number,
): RawBuilder<SqlBool> {
  const maxAbsoluteLat = Math.min(90, Math.abs(centre.lat) + latDelta);
  const lngDelta = latDelta / Math.cos((maxAbsoluteLat * Math.PI) / 180);
  if (lngDelta >= 180) return sql`true`;

  const lng = sql.ref(column);
  const west = centre.lng - lngDelta;
  const east = centre.lng + lngDelta;
  // A box that crosses the antimeridian is two ranges.
  if (west < -180) return sql`(${lng} >= ${west + 360} OR ${lng} <= ${east})`;
  if (east > 180) return sql`(${lng} >= ${west} OR ${lng} <= ${east - 360})`;
  return sql`${lng} BETWEEN ${west} AND ${east}`;
}

/** The square around a circle, which a btree index can serve. */
export function buildBoundingBoxFilter(
  columns: PointColumns,
  centre: Point,
  radiusKm: number,
): RawBuilder<SqlBool> {
  const latDelta = radiusKm / KM_PER_DEGREE;
  return sql`(
    ${sql.ref(columns.lat)} BETWEEN ${centre.lat - latDelta} AND ${centre.lat + latDelta}
    AND ${buildLongitudeFilter(columns.lng, centre, latDelta)}
  )`;
}

export function buildRadiusFilter(
  columns: PointColumns,
  centre: Point,
  radiusKm: number,
): RawBuilder<SqlBool> {
  return sql`(
    ${buildBoundingBoxFilter(columns, centre, radiusKm)}
    AND ${buildDistanceKm(columns, centre)} <= ${radiusKm}
  )`;
}
