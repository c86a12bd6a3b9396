import * as s from "../../http/schema.js";
import { deleteAccount } from "./deletion.js";

export async function accountDeletionRoutes(app, { ctx }) {
  app.delete(
    "/me",
    s.route("Erase my account, keeping signed contracts and payments"),
    ({ user }) => deleteAccount(ctx, user.id),
  );
}
