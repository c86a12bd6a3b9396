import { formatMoney } from "../../rules/money";
import { weeklyCents } from "../../rules/price";

/** A price summary's row for drivers, who earn by the week. */
export const weeklyRow = (monthlyCents) => ({
  label: "Weekly equivalent",
  value: formatMoney(weeklyCents(monthlyCents)),
});
