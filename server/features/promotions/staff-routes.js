import { FLEET_FIELDS } from "../../../rules/fleet.js";
import { PROMOTION_FIELDS } from "../../../rules/promotions.js";
import { mapPage, pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { vehicleDescription } from "../catalog/schemas.js";
import { addPromotion, checkedTerms, editPromotion, endPromotion } from "./agent-actions.js";
import { presentPromotion, previewCars, PROMOTION_STATUSES, resultsOf } from "./records.js";

const typed = ({ message, ...rule }) => ({ ...rule, description: message });
const day = (which) => ({ ...s.day, description: `Enter the ${which} day as a real date.` });

const name = typed(PROMOTION_FIELDS.name);
const terms = {
  amountOffCents: typed(PROMOTION_FIELDS.amountOffCents),
  percentOff: typed(PROMOTION_FIELDS.percentOff),
  marketId: s.marketId,
  bodyType: typed(FLEET_FIELDS.bodyType),
  fuel: s.text(60),
  make: s.text(FLEET_FIELDS.make.maxLength),
  model: s.text(FLEET_FIELDS.model.maxLength),
  startsOn: day("first"),
  endsOn: day("last"),
};
const clearable = Object.fromEntries(
  Object.entries(terms).map(([field, schema]) => [field, s.nullable(schema)]),
);

const Promotion = s.record({
  id: s.id,
  name: s.string,
  ...clearable,
  status: s.oneOf(PROMOTION_STATUSES),
  endedAt: s.nullable(s.instant),
  createdAt: s.instant,
});

const PromotionDetail = s.record({
  ...Promotion.properties,
  results: s.record({ held: s.integer, paid: s.integer, monthlyDiscountCents: s.integer }),
});

const PreviewedCar = s.record({
  id: s.id,
  ...vehicleDescription,
  monthlyCents: s.integer,
  promotedCents: s.integer,
  otherwiseCents: s.integer,
});

const detailRoute = (summary, schema) =>
  s.route(summary, { params: s.idParams, reply: PromotionDetail, ...schema });

export async function promotionStaffRoutes(app, { ctx }) {
  const { db } = ctx;
  const describe = async (promotion) => ({
    ...presentPromotion(promotion),
    results: await resultsOf(db, promotion.id),
  });

  app.get(
    "/staff/promotions",
    s.route("Promotions, newest first", { querystring: s.listQuery(), reply: s.listOf(Promotion) }),
    async ({ query }) =>
      mapPage(await pageOf(db.selectFrom("promotions").selectAll(), query), presentPromotion),
  );

  app.post(
    "/staff/promotions",
    s.route("Start or schedule a promotion. Both days count, in each market's own time", {
      body: s.input({ name }, clearable),
      reply: PromotionDetail,
    }),
    async ({ user, body }) => describe(await addPromotion(ctx, user, body)),
  );

  app.get(
    "/staff/promotion-preview",
    s.route("The cars that a promotion would cover, and their prices. Nothing changes", {
      querystring: s.listQuery({}, { ...terms, promotionId: s.id }),
      reply: s.listOf(PreviewedCar, { total: s.integer, lowered: s.integer, leftOut: s.integer }),
    }),
    async ({ query }) => previewCars(db, await checkedTerms(db, query), query),
  );

  app.get("/staff/promotions/:id", detailRoute("A promotion and its results"), async ({ params }) =>
    describe(found(await findRow(db, "promotions", params.id), "promotion")),
  );

  app.patch(
    "/staff/promotions/:id",
    detailRoute("Edit a promotion that has not ended. Null clears a field", {
      body: s.input({}, { name, ...clearable, seen: s.seen(["name", ...Object.keys(terms)]) }),
    }),
    async ({ user, params, body }) => describe(await editPromotion(ctx, user, params.id, body)),
  );

  app.post(
    "/staff/promotions/:id/end",
    detailRoute("End a promotion now, or call off one that has not begun"),
    async ({ user, params }) => describe(await endPromotion(ctx, user, params.id)),
  );
}
