import { isUnanswerable, WHERE_ARE_YOU } from "../../../rules/roadside.js";
import { DRIVING_STATES } from "../../../rules/subscription-states.js";
import { invalid } from "../../errors.js";
import * as s from "../../http/schema.js";
import { requireState, withOwnSubscription } from "../subscriptions/subscriptions.js";
import { askForHelp } from "./requests.js";

const position = {
  lat: s.nullable(s.latitude),
  lng: s.nullable(s.longitude),
  accuracyMeters: s.nullable({ type: "integer", minimum: 0, maximum: 40_000_000 }),
};

export const RoadsideRequest = s.record({
  id: s.id,
  subscriptionId: s.id,
  ...position,
  note: s.string,
  closedAt: s.nullable(s.instant),
  createdAt: s.instant,
});

export async function roadsideRoutes(app, { ctx }) {
  app.post(
    "/roadside",
    s.route("Ask for roadside help, or add a note or position to my open request", {
      body: s.input({ subscriptionId: s.id }, { ...position, note: s.field("note") }),
      reply: RoadsideRequest,
    }),
    ({
      user,
      body: { subscriptionId, lat = null, lng = null, accuracyMeters = null, note = "" },
    }) =>
      withOwnSubscription(ctx, user.id, subscriptionId, (trx, subscription, { phone }) => {
        requireState(subscription, DRIVING_STATES, "ask for roadside help");
        if ((lat === null) !== (lng === null))
          throw invalid("lat", "Send both lat and lng, or neither.");
        if (isUnanswerable({ lat, note, phone })) throw invalid("note", WHERE_ARE_YOU);
        return askForHelp(ctx, trx, subscriptionId, {
          note,
          position: lat === null ? {} : { lat, lng, accuracyMeters },
        });
      }),
  );
}
