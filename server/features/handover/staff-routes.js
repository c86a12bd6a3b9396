import * as s from "../../http/schema.js";
import { describeSubscription } from "../overview/present.js";
import { subscriptionRoute } from "../subscriptions/schemas.js";
import {
  clearFlags,
  confirmHandover,
  confirmReturn,
  extendReturn,
  markReady,
} from "./agent-actions.js";

const ACTIONS = [
  ["ready", "Mark a scheduled car ready", markReady, s.input({})],
  ["handover", "Confirm the handover", confirmHandover, s.input({}, { odometer: s.miles })],
  [
    "return",
    "Confirm the return",
    confirmReturn,
    s.input({}, { returnedOn: s.day, odometer: s.miles }),
  ],
  ["extend", "Move the return date later", extendReturn, s.input({ returnDate: s.day })],
  ["clear-flag", "Clear the support flag", clearFlags, s.input({})],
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
