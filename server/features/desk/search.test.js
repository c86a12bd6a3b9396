import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);
const { staff } = server;
const { db } = server.ctx;

// A third of the customers are Anas, over a thousand are Lees, and a few are Zeds or Okafors.
await sql`
  with customers as (
    insert into users (id, name, email, created_at)
    select lpad(to_hex(n), 32, '0')::uuid,
      concat_ws(' ', (array['Ana', 'Ben', 'Chloé'])[n % 3 + 1],
        case when n <= 20 then 'Zed' when n > 200 then 'Lee' end, case when n % 300 = 0 then 'Okafor' end),
      'c' || n || '@mail.example', '2027-01-01'
    from generate_series(1, 1300) n order by md5(n::text) returning id, seq),
  threads as (
    insert into chat_threads
    select id, 5000 - seq, timestamptz '2027-01-01' + seq % 7 * interval '1 min' from customers
    where seq % 4 = 0 returning user_id, last_seq),
  messages as (
    insert into chat_messages (user_id, seq, from_agent, body, created_at)
    select user_id, last_seq, false, 'Hello', '2027-01-01' from threads)
  insert into driver_links (user_id, grant_id, account_id, account_name, status, cause, linked_at, changed_at, verified_at)
  select id, id, 'acct-' || seq, case when seq % 2 = 0 then 'Bo Lee' else 'Ivo Rare' || seq end,
    case when seq % 3 = 0 then 'revoked' else 'unlinked' end, 'user', '2027-01-01', '2027-01-01', '2027-01-01'
  from customers where seq % 5 = 0`.execute(db);

const wordsOf = (text) => text.normalize("NFKD").toLowerCase().match(/\w+/g);
const hasStarts = (text, typed) =>
  wordsOf(typed).every((start) => wordsOf(text).some((word) => word.startsWith(start)));

const ofCustomer = ({ customer }) => [`${customer.name} ${customer.email}`];
const ofLink = (link) => [
  `${link.userName} ${link.userEmail}`,
  `${link.accountName} ${link.accountId}`,
];

for (const [list, textsOf] of Object.entries({
  "customers?": (customer) => ofCustomer({ customer }),
  "chats?": ofCustomer,
  "queues/chats?": ofCustomer,
  "driver-links?": ofLink,
  "driver-links?status=revoked&": ofLink,
})) {
  test(`a search of ${list} finds the list's own matches in its order, few or many`, async () => {
    const all = await staff.all(`/staff/${list}q=`);
    assert.ok(all.length > 50);
    for (const q of [
      ...["ana", "c", "zed", "lee", "okafor", "ivo", "rare1", "nobody"],
      ...["chloe le", "ana okafor", "lee example", "ana ben", "c600@mail.example"],
    ]) {
      const expected = all.filter((item) => textsOf(item).some((text) => hasStarts(text, q)));
      assert.deepEqual(await staff.all(`/staff/${list}q=${encodeURIComponent(q)}`), expected, q);
    }
  });
}

test("a search follows a new name, and no word of a deleted account stays", async () => {
  const customer = await server.signUp({ name: "Quentin Before", email: "qb@quill.example" });
  await customer.post("/chat", { clientId: "1", body: "Hello" });
  const count = async (q) => (await staff.all(`/staff/chats?q=${q}`)).length;
  await customer.patch("/me", { name: "Quentin After" });
  assert.deepEqual([await count("before"), await count("after")], [0, 1]);

  await customer.delete("/me");
  const stored = db.selectFrom("users").select("words").where("id", "=", customer.id);
  assert.deepEqual(await stored.execute(), [{ words: "" }]);
});

test("a customer is found by what a caller says", async () => {
  const { id } = await server.approved(
    { name: "Søren O’Brien‑Weiß", phone: "+1 (773) 555-0199" },
    { firstName: "MAGNUS", lastName: "DANGELO" },
  );
  const finds = async (q) =>
    (await staff.all(`/staff/customers?q=${encodeURIComponent(q)}`)).map((found) => found.id);
  for (const q of [
    ...["soren", "SØREN", "O'Brien", "o’brien", "obrien", "O Brien", "weiss", "brien-weiß"],
    ...["Magnus", "D'Angelo", "magnus d’angelo"],
    ...["7735550199", "773-555-0199", "(773) 555 0199", "773.555.0199", "1-773-555-0199"],
    ...["+17735550199", "555-0199", "0199", "77 35 55 01 99", "soren 773-555"],
  ]) {
    assert.deepEqual(await finds(q), [id], q);
  }
  for (const q of ["773-555-0198", "O'Bryan", "'"]) assert.deepEqual(await finds(q), [], q);
});
