// Browse is the busiest call. Reading and writing out whole cars is most of its cost, so the
// database answers only which cars are on the page, and each car's JSON is kept until it changes.
import DataLoader from "dataloader";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { cutPage, readCursor, rowsAfter } from "../../db/paging.js";
import { batchedQuery } from "../../db/prepared.js";
import { compileSerializer } from "../../http/serialization.js";
import { Vehicle } from "./schemas.js";
import { availableVehicles, presentVehicle, shownPriceColumn, withDetails } from "./vehicles.js";

const KEPT_CARS = 10_000;

const serializeVehicle = compileSerializer({ schema: Vehicle });

// The transaction that last wrote a row, so any change to the row changes it.
const REVISION = sql`xmin::text::bigint`;

const VALUE_TYPES = {
  marketId: "text",
  q: "text",
  bodyType: "text",
  fuel: "text",
  minSeats: "integer",
  lotId: "uuid",
  minCents: "integer",
  maxCents: "integer",
  afterPrice: "bigint",
  afterSeq: "bigint",
  count: "integer",
};

// No index orders a search's matches. They are read once, to be both counted and sorted.
const searched = (db, cars, by) => ({
  query: db.with(
    (cte) => cte("matches").materialized(),
    () => cars.select(by),
  ),
  cars: db.selectFrom("matches"),
  revision: sql`(select ${REVISION} from vehicles where vehicles.seq = matches.seq)`,
});

function pageQuery(db, { driverLinked, driverOffer, direction }, slots) {
  const { count, afterPrice, afterSeq, ...filters } = slots;
  const available = availableVehicles(db, { ...filters, driverOffer }, driverLinked);
  const by = [shownPriceColumn(driverLinked), "seq"];
  const { query, cars, revision } =
    filters.q || filters.fuel || filters.minSeats
      ? searched(db, available, by)
      : { query: db, cars: available, revision: REVISION };
  const page = rowsAfter(
    cars.select(sql`array[${sql.join(by.map(sql.ref))}, ${revision}]`.as("car")),
    { after: afterSeq && [afterPrice, afterSeq], count, by, direction },
  );
  const lots = db.selectFrom("lots").where("marketId", "=", filters.marketId);
  return query.selectNoFrom([
    sql`to_json(array${page})`.as("cars"),
    cars.select(sql`count(*)`.as("count")).as("total"),
    lots.select(sql`sum(${REVISION})`.as("sum")).as("lots"),
  ]);
}

/** Makes `findPage(query, driverLinked)`, whose page only names each car and its revision. */
export function createPageFinder(ctx) {
  const run = batchedQuery(ctx, VALUE_TYPES, (shape, slots) => pageQuery(ctx.db, shape, slots));
  return async function findPage(
    { driverOffer = false, sort, cursor, limit, ...filters },
    driverLinked,
  ) {
    const [afterPrice, afterSeq] = cursor ? readCursor(cursor, 2) : [];
    const direction = sort === "price_desc" ? "desc" : "asc";
    const { cars, total, lots } = await run(
      { driverLinked, driverOffer, direction },
      { ...filters, afterPrice, afterSeq, count: limit + 1 },
    );
    const { items, nextCursor } = cutPage(cars, limit, ([price, seq]) => [price, seq]);
    const named = ([, seq, revision]) => ({
      seq,
      driverLinked,
      key: `${seq} ${revision} ${lots} ${driverLinked}`,
    });
    return { items: items.map(named), nextCursor, total };
  };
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
