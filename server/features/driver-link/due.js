import { checkDueLink } from "./checks.js";
import { revokeUnwantedTokens } from "./tokens.js";

export const driverLinkJobs = [
  { table: "driverLinks", column: "checkAt", run: checkDueLink },
  { table: "unwantedTokens", column: "revokeAt", run: revokeUnwantedTokens },
];
