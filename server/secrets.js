import { createHash, createHmac, randomBytes, timingSafeEqual } from "node:crypto";

export const randomToken = () => randomBytes(32).toString("base64url");

export const sha256 = (text) => createHash("sha256").update(text).digest("hex");

export const signText = (secret, text) => createHmac("sha256", secret).update(text).digest("hex");

export const sameSecret = (a, b) => timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
