import { later, MINUTE } from "../server/clock.js";
import { invalid } from "../server/errors.js";
import { recordAudit } from "../server/features/audit/audit.js";
import * as s from "../server/http/schema.js";
import { advanceClock } from "./clock.js";

const TEN_YEARS_IN_MINUTES = 10 * 366 * 24 * 60;

export async function demoRoutes(app, { ctx }) {
  app.post(
    "/demo/clock",
    s.route("Move the clock forward, finishing the work that falls due on the way", {
      body: s.input(
        {},
        {
          now: s.instant,
          advanceMinutes: { ...s.number, minimum: 0, maximum: TEN_YEARS_IN_MINUTES },
        },
      ),
      reply: s.record({ now: s.instant }),
    }),
    async ({ user, body: { now, advanceMinutes } }) => {
      if ((now === undefined) === (advanceMinutes === undefined)) {
        throw invalid("now", "Send either now or advanceMinutes.");
      }
      if (new Date(now) < ctx.clock.now()) throw invalid("now", "The clock only moves forward.");
      const moved = await advanceClock(ctx, (from) =>
        now ? new Date(now) : later(from, advanceMinutes * MINUTE),
      );
      await recordAudit(ctx, ctx.db, user, "clock_moved", ["demo", "clock"], { now: moved });
      return { now: moved };
    },
  );
}
