import { createHash, createHmac, randomBytes, timingSafeEqual } from "node:crypto";

export const randomToken = () => randomBytes(32).toString("base64url");

/** Letters and digits only, so that a double click selects all of it. */
export const randomPassword = () => randomBytes(10).toString("hex");

export const sha256 = (text) => createHash("sha256").update(text).digest("hex");

export const signText = (secret, text) => createHmac("sha256", secret).update(text).digest("hex");

export const sameSecret = (a, b) => timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
