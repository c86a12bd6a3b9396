import { checkDueLink } from "./checks.js";
import { sendOfferNews } from "./offer-news.js";
import { revokeUnwantedTokens } from "./tokens.js";

export const driverLinkJobs = [
  { table: "driverLinks", column: "checkAt", run: checkDueLink },
  { table: "unwantedTokens", column: "revokeAt", run: revokeUnwantedTokens },
  { table: "savedVehicles", column: "newsAt", run: sendOfferNews },
];
