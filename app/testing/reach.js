import { api } from "../api";
import { APPROVED, fake, signInAs } from "./renderApp";

const STEPS = {
  signed({ id }) {
    const strokes = [Array.from({ length: 20 }, (_, x) => ({ x, y: 0, t: x }))];
    return api.signContract(id, { strokes, termsVersion: "1", consent: true });
  },
  async paid({ id }) {
    await api.createPaymentIntent(id);
    fake.world.settleUpfront("succeeded");
  },
  async scheduled({ id: subscriptionId }) {
    const choice = { subscriptionId, kind: "pickup" };
    const [{ slotStart }] = (await api.listSlots(choice)).items;
    await api.bookAppointment({ ...choice, slotStart });
  },
  active: (subscription) => fake.world.handOver(subscription),
  returning: ({ id, earliestReturnDate }) => api.giveNotice(id, earliestReturnDate),
  returned: (subscription) => fake.world.takeBack(subscription),
};

/** Signs in a new user whose Corolla is in `state` on 1 March 2027. Answers the live record. */
export async function reach(state, user) {
  await signInAs({ ...APPROVED, ...user });
  await api.startSubscription({ vehicleId: "corolla" });
  const subscription = fake.world.subscriptions.at(-1);
  for (const step of Object.values(STEPS)) {
    if (subscription.state !== state) await step(subscription);
  }
  return subscription;
}
