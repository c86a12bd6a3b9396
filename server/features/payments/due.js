import { syncSetup } from "./method-setups.js";
import { syncPayment } from "./payments.js";

export const paymentJobs = [
  { table: "payments", column: "checkAt", run: syncPayment },
  { table: "methodSetups", column: "checkAt", run: syncSetup },
];
