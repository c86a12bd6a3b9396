import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { signText } from "../../secrets.js";

const CIPHER = "aes-256-gcm";
const OPTIONS = { authTagLength: 16 };

const keyOf = ({ config }) => Buffer.from(signText(config.appSecret, "partner tokens"), "hex");

/** Encrypts a value for storage, with a key made from APP_SECRET. */
export function seal(ctx, value) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyOf(ctx), nonce, OPTIONS);
  const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [nonce, body, cipher.getAuthTag()].map((part) => part.toString("base64url")).join(".");
}

export function unseal(ctx, sealed) {
  const [nonce, body, tag] = sealed.split(".").map((part) => Buffer.from(part, "base64url"));
  const decipher = createDecipheriv(CIPHER, keyOf(ctx), nonce, OPTIONS).setAuthTag(tag);
  return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]));
}
