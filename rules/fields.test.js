import assert from "node:assert/strict";
import { test } from "node:test";
import { fieldError, FIELDS } from "./fields.js";

const CASES = {
  email: {
    good: [" Ana.B+cars@Mail.example.com ", "zoë@example.org"],
    bad: ["", "ana@example", "a@b.c,d@e.f", "a b@c.d"],
  },
  phone: { good: ["", "(312) 555-0142", "+1 312.555.0142", "3125550142"], bad: ["555", "call me"] },
  password: { good: ["eight ch"], bad: ["seven c"] },
  resetCode: { good: ["1234 5678", "00000001"], bad: ["1234567"] },
};

for (const [name, { good, bad }] of Object.entries(CASES)) {
  test(`${name} takes what people type and refuses the rest`, () => {
    for (const value of good) assert.equal(fieldError(name, value), undefined, value);
    for (const value of bad) assert.equal(fieldError(name, value), FIELDS[name].message, value);
  });
}

test("length is counted in characters, as the server counts it", () => {
  assert.equal(fieldError("chatBody", "🚗".repeat(4000)), undefined);
  assert.equal(fieldError("chatBody", "a".repeat(4001)), "Use at most 4,000 characters.");
});
