import { pageOfArray } from "../../db/paging.js";
import * as s from "../../http/schema.js";
import { Appointment, appointmentKind } from "../subscriptions/schemas.js";
import { findOwnSubscription } from "../subscriptions/subscriptions.js";
import { book, cancelAppointment } from "./appointments.js";
import { nextPickup } from "./next-pickup.js";
import { freeSlots } from "./slots.js";

const Slot = s.record({
  slotStart: s.instant,
  lotId: s.nullable(s.id),
  day: s.day,
  time: s.string,
});
const purpose = { subscriptionId: s.id, kind: appointmentKind };

export async function appointmentRoutes(app, { ctx }) {
  app.get(
    "/slots",
    s.route("Free slots, soonest first, with the day and time in the market", {
      querystring: s.listQuery(purpose, { lotId: s.id }),
      reply: s.listOf(Slot),
    }),
    async ({ user, query }) => {
      const subscription = await findOwnSubscription(ctx.db, user.id, query.subscriptionId);
      return pageOfArray(await freeSlots(ctx, subscription, query), query);
    },
  );

  app.get(
    "/lots/:id/next-pickup",
    s.route("The soonest free pickup at a lot", {
      open: true,
      params: s.idParams,
      reply: s.record({ slot: s.nullable(Slot) }),
    }),
    async ({ params }) => ({ slot: await nextPickup(ctx, params.id) }),
  );

  app.post(
    "/appointments",
    s.route("Book a slot, in place of any earlier one for the same purpose", {
      body: s.input(
        { ...purpose, slotStart: s.instant },
        { lotId: s.nullable(s.id), address: s.nullable(s.field("address")) },
      ),
      reply: Appointment,
    }),
    ({ user, body }) => book(ctx, user.id, body),
  );

  app.delete(
    "/appointments/:id",
    s.route("Cancel a maintenance or return appointment", { params: s.idParams }),
    ({ user, params }) => cancelAppointment(ctx, user.id, params.id),
  );
}
