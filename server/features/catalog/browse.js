// Browse is the busiest call. Reading and writing out whole cars is most of its cost, so the
// database answers only which cars are on the page, and each car's JSON is kept until it changes.
import DataLoader from "dataloader";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { cutPage, mapPage, readCursor, rowsAfter } from "../../db/paging.js";
import { preparedQuery } from "../../db/prepared.js";
import { MAX_PAGE_SIZE } from "../../http/schema.js";
import { compileSerializer } from "../../http/serialization.js";
import { Vehicle } from "./schemas.js";
import { availableVehicles, presentVehicle, shownPriceColumn, withDetails } from "./vehicles.js";

const KEPT_CARS = 10_000;
const SHORT_PAGE = 24;

const serializeVehicle = compileSerializer({ schema: Vehicle });

// The transaction that last wrote a row, so any change to the row changes it.
const REVISION = sql`xmin::text::bigint`;

const findCars = preparedQuery((db, { driverLinked, driverOffer, direction, count }, slots) => {
  const { afterPrice, afterSeq, ...filters } = slots;
  const cars = availableVehicles(db, { ...filters, driverOffer }, driverLinked);
  const by = [shownPriceColumn(driverLinked), "seq"];
  const page = rowsAfter(
    cars.select(sql`array[${sql.join(by.map(sql.ref))}, ${REVISION}]`.as("car")),
    { after: afterSeq && [afterPrice, afterSeq], count: sql.lit(count), by, direction },
  );
  const lots = db.selectFrom("lots").where("marketId", "=", filters.marketId);
  return db.selectNoFrom([
    sql`to_json(array${page})`.as("cars"),
    cars.select(sql`count(*)`.as("count")).as("total"),
    lots.select(sql`sum(${REVISION})`.as("sum")).as("lots"),
  ]);
});

/** A page for the query of GET /vehicles, whose items only name each car and its revision. */
export async function findPage(ctx, query, driverLinked) {
  const { marketId, bodyType, lotId, minCents, maxCents, driverOffer, sort, cursor, limit } = query;
  const [afterPrice, afterSeq] = cursor ? readCursor(cursor, 2) : [];
  // The database would plan anew for each call if the count were a value, so it has two forms.
  const count = (limit <= SHORT_PAGE ? SHORT_PAGE : MAX_PAGE_SIZE) + 1;
  const [{ cars, total, lots }] = await findCars(
    ctx,
    {
      driverLinked,
      driverOffer: Boolean(driverOffer),
      direction: sort === "price_desc" ? "desc" : "asc",
      count,
    },
    { marketId, bodyType, lotId, minCents, maxCents, afterPrice, afterSeq },
  );
  const page = mapPage(
    cutPage(cars, limit, ([price, seq]) => [price, seq]),
    ([, seq, revision]) => ({
      seq,
      driverLinked,
      key: `${seq} ${revision} ${lots} ${driverLinked}`,
    }),
  );
  return { ...page, total };
}

async function writeCars(db, wanted) {
  const cars = await withDetails(db.selectFrom("vehicles"))
    .where("seq", "=", sql`any(${wanted.map(({ seq }) => seq)})`)
    .execute();
  const bySeq = new Map(cars.map((car) => [car.seq, car]));
  return wanted.map(({ seq, driverLinked }) => {
    const car = bySeq.get(seq);
    // It may have been taken since its page was found.
    if (car?.status !== "available") return null;
    // Trimming joins the text's many pieces, which would otherwise each stay in memory.
    return serializeVehicle(presentVehicle(car, driverLinked)).trim();
  });
}

/** Makes `writePage(page)`, which answers the JSON of a page that `findPage` found. */
export function createPageWriter(db) {
  const cars = new DataLoader((wanted) => writeCars(db, wanted), {
    cacheMap: new LRUCache({ max: KEPT_CARS }),
    cacheKeyFn: ({ key }) => key,
  });
  return async function writePage({ items, nextCursor, total }) {
    const written = await Promise.all(items.map((item) => cars.load(item)));
    return `{"items":[${written.filter(Boolean)}],"nextCursor":${JSON.stringify(nextCursor)},"total":${total}}`;
  };
}
