import { eq, not } from 'drizzle-orm';
import { isOneOf } from '../sqlExpressions';
import { geofenceRegions } from '../tables/systemTables';
import type { Database, Reader, Transaction } from '../database/types';

type StoredRegion = typeof geofenceRegions.$inferSelect;

export function findRegion({ orm }: Reader, id: string): StoredRegion | null {
  const query = orm.select().from(geofenceRegions);
  return query.where(eq(geofenceRegions.id, id)).get() ?? null;
}

export function updateRegionState(
  { orm }: Transaction,
  id: string,
  isInside: boolean,
): void {
  orm
    .update(geofenceRegions)
    .set({ isInside })
    .where(eq(geofenceRegions.id, id))
    .run();
}

/** Keeps the state of each region that stays. Writes nothing when all do. */
export function replaceStoredRegions(
  database: Database,
  regions: Pick<StoredRegion, 'id' | 'projectId'>[],
): void {
  const ids = regions.map(({ id }) => id);
  const stored = database.orm.select().from(geofenceRegions).all();
  const isUnchanged =
    stored.length === ids.length && stored.every(({ id }) => ids.includes(id));
  if (isUnchanged) {
    return;
  }
  database.write(({ orm }) => {
    orm
      .delete(geofenceRegions)
      .where(not(isOneOf(geofenceRegions.id, ids)))
      .run();
    if (regions.length > 0) {
      orm.insert(geofenceRegions).values(regions).onConflictDoNothing().run();
    }
  });
}
