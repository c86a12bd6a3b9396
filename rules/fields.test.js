import assert from "node:assert/strict";
import { test } from "node:test";
import { cleanField, fieldError, FIELDS } from "./fields.js";

const CASES = {
  email: {
    good: [" Ana.B+cars@Mail.example.com ", "zoë@example.org"],
    bad: ["", "ana@example", "a@b.c,d@e.f", "a b@c.d"],
  },
  phone: { good: ["", "(312) 555-0142", "+1 312.555.0142", "3125550142"], bad: ["555", "call me"] },
  fullName: {
    good: ["NÚÑEZ", "Nguyễn Thị Minh", "Łukasz O’Neil-Smith 3rd", "Jose\u0301"],
    bad: ["", "-", "李明", "Ana Иванова", "محمد", "Ana 🚗"],
  },
  issuingState: { good: [" il ", "PR", "on"], bad: ["", "ZZ", "Illinois", "ILL"] },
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

const PASTED = [
  ["email", "\u202aana@example.com\u202c", "ana@example.com"],
  ["email", "ana\u200b@example.com\u00a0", "ana@example.com"],
  ["email", "o’neil@example.com", "o'neil@example.com"],
  ["email", "MAILTO:ana@example.com?subject=Hi", "ana@example.com"],
  ["email", "Ana Lee <ana@example.com>", "ana@example.com"],
  ["email", "ａｎａ＠example.com", "ana@example.com"],
  ["phone", "\u202d+1\u00a0(312)\u00a0555\u20110142\u202c", "+1 (312) 555-0142"],
  ["phone", "tel:+13125550142", "+13125550142"],
  ["name", "\u202e Ana\u00a0 Lee\n", "Ana Lee"],
  ["name", "علی\u200cرضا", "علی\u200cرضا"],
  ["resetCode", "\u200e1234 5678 ", "1234 5678"],
  ["password", " it’s \u200bmine ", " it’s \u200bmine "],
];

test("pasted text is taken as if it had been typed, and a password as it is", () => {
  for (const [name, pasted, typed] of PASTED) {
    assert.deepEqual([cleanField(name, pasted), fieldError(name, pasted)], [typed, undefined]);
  }
});
