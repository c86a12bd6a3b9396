import * as s from "../../http/schema.js";
import { describeSubscription } from "../overview/present.js";
import { subscriptionRoute } from "../subscriptions/schemas.js";
import {
  clearFlags,
  confirmHandover,
  correctOdometer,
  extendReturn,
  markReady,
} from "./agent-actions.js";
import { confirmReturn, endSubscription } from "./endings.js";

const seen = s.seen(["returnDate", "odometer", "flags"]);

const ACTIONS = [
  ["ready", "Mark a scheduled car ready", markReady, s.input({})],
  ["handover", "Confirm the handover", confirmHandover, s.input({}, { odometer: s.miles })],
  [
    "return",
    "Confirm the return. The car stays at `lotId`, by default the lot that was booked",
    confirmReturn,
    s.input({}, { returnedOn: s.day, odometer: s.miles, lotId: s.id, seen }),
  ],
  ["extend", "Move the return date later", extendReturn, s.input({ returnDate: s.day }, { seen })],
  [
    "end",
    "End a subscription without notice. It is billed up to `endedOn`, by default today",
    endSubscription,
    s.input({ reason: s.reason }, { endedOn: s.day }),
  ],
  [
    "odometer",
    "Correct the last odometer reading",
    correctOdometer,
    s.input({ odometer: s.miles, reason: s.reason }, { seen }),
  ],
  ["clear-flag", "Clear the support flag", clearFlags, s.input({}, { seen })],
];

export async function handoverStaffRoutes(app, { ctx }) {
  for (const [path, summary, act, body] of ACTIONS) {
    app.post(
      `/staff/subscriptions/:id/${path}`,
      subscriptionRoute(summary, { body }),
      async (request) => {
        await act(ctx, request.user, request.params.id, request.body);
        return describeSubscription(ctx, request.params);
      },
    );
  }
}
