import { findRow } from "../../db/rows.js";
import * as s from "../../http/schema.js";
import { signIn, signOut, signUp, updateProfile } from "./accounts.js";
import { addressOf } from "./attempts.js";
import { resetPassword, sendResetCode } from "./password-reset.js";
import { User } from "./schemas.js";

const Session = s.record({ token: s.string, user: User });
const name = s.field("name");
const email = s.field("email");
const password = s.field("password");
const contact = { phone: s.field("phone"), marketId: s.nullable(s.marketId) };

export async function accountRoutes(app, { ctx }) {
  app.post(
    "/auth/signup",
    s.route("Make an account", {
      open: true,
      body: s.input({ name, email, password }, contact),
      reply: Session,
    }),
    (request) => signUp(ctx, request.body, addressOf(request)),
  );

  app.post(
    "/auth/login",
    s.route("Sign in", {
      open: true,
      body: s.input({ email: s.text(email.maxLength), password: s.text(password.maxLength) }),
      reply: Session,
    }),
    (request) => signIn(ctx, request.body, addressOf(request)),
  );

  app.post("/auth/logout", s.route("End this session"), async (request) => {
    await signOut(ctx, request.user.tokenHash);
  });

  app.post(
    "/auth/password-reset",
    s.route("Email a single-use reset code", { open: true, body: s.input({ email }) }),
    (request) => sendResetCode(ctx, request.body.email, addressOf(request)),
  );

  app.post(
    "/auth/password-reset/confirm",
    s.route("Set a new password with a code, which ends every other session", {
      open: true,
      body: s.input({ email, code: s.field("resetCode"), password }),
      reply: Session,
    }),
    (request) => resetPassword(ctx, request.body, addressOf(request)),
  );

  app.get("/me", s.route("The signed-in user", { reply: User }), (request) =>
    findRow(ctx.db, "users", request.user.id),
  );

  app.patch(
    "/me",
    s.route("Change details or notification settings", {
      body: s.input({}, { name, ...contact, notifyByEmail: s.boolean, notifyOnDevice: s.boolean }),
      reply: User,
    }),
    (request) => updateProfile(ctx, request.user.id, request.body),
  );
}
