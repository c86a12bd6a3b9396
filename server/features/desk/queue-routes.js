import { QUEUE_COUNT_CAP } from "../../../rules/count-caps.js";
import { findRow, updateRow } from "../../db/rows.js";
import { found, wrongState } from "../../errors.js";
import * as s from "../../http/schema.js";
import { tellServiceCancelled } from "../appointments/appointments.js";
import { RoadsideRequest } from "../roadside/routes.js";
import { Appointment } from "../subscriptions/schemas.js";
import { withStaffAction } from "../subscriptions/subscriptions.js";
import { countQueues, listQueue, QUEUES } from "./queues.js";
import { searchQuery } from "./records.js";

const Counts = s.record(Object.fromEntries(Object.keys(QUEUES).map((name) => [name, s.integer])));

export async function queueRoutes(app, { ctx }) {
  const { db } = ctx;

  // `changesFor` sees the item as it is under its customer's lock.
  async function close(staff, action, table, id, changesFor) {
    const find = async (source) => found(await findRow(source, table, id), "record");
    const { subscriptionId } = await find(db);
    return withStaffAction(ctx, staff, subscriptionId, action, {}, async (trx, ...owner) =>
      updateRow(trx, table, id, await changesFor(await find(trx), trx, ...owner)),
    );
  }

  app.get(
    "/staff/queues",
    s.route(`How much waits in each queue, counted up to ${QUEUE_COUNT_CAP}`, { reply: Counts }),
    () => countQueues(db),
  );

  for (const [name, queue] of Object.entries(QUEUES)) {
    app.get(
      `/staff/queues/${name}`,
      s.route(`The queue of ${name}, most urgent first. \`q\` searches the customer`, {
        querystring: searchQuery(),
        reply: s.listOf(queue.item),
      }),
      ({ query }) => listQueue(db, queue, query),
    );
  }

  app.post(
    "/staff/roadside/:id/close",
    s.route("Close a roadside request", { params: s.idParams, reply: RoadsideRequest }),
    ({ user, params }) =>
      close(user, "roadside_closed", "roadsideRequests", params.id, ({ closedAt }) => {
        if (closedAt) throw wrongState("This request is already closed.");
        return { closedAt: ctx.clock.now() };
      }),
  );

  app.post(
    "/staff/maintenance/:id/close",
    s.route("Close a maintenance appointment, as done or as cancelled", {
      params: s.idParams,
      body: s.input({ status: s.oneOf(["done", "cancelled"]) }),
      reply: Appointment,
    }),
    ({ user, params, body }) =>
      close(
        user,
        `maintenance_${body.status}`,
        "appointments",
        params.id,
        async (visit, trx, subscription, customer) => {
          found(visit.kind === "maintenance", "maintenance appointment");
          if (visit.status !== "booked")
            throw wrongState(`This appointment is already ${visit.status}.`);
          if (body.status === "cancelled") {
            await tellServiceCancelled(
              ctx,
              trx,
              customer,
              subscription,
              visit,
              "You can book another in My Car.",
            );
          }
          return body;
        },
      ),
  );
}
