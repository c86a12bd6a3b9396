import { syncSetup } from "./method-setups.js";
import { syncPayment } from "./payments.js";
import { readFeed } from "./reports.js";
import { placeUnknown } from "./unknown.js";

export const paymentJobs = [
  { table: "payments", column: "checkAt", run: syncPayment },
  { table: "methodSetups", column: "checkAt", run: syncSetup },
  { table: "providerFeed", column: "checkAt", run: readFeed },
  { table: "unknownPayments", column: "checkAt", run: placeUnknown },
];
