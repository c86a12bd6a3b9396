import { BODY_LOOKS } from "../../../../app/constants/bodyTypes.js";
import { fleetFieldError } from "../../../../rules/fleet.js";
import { optionsFrom } from "../../constants/statuses.js";

export const BODY_OPTIONS = optionsFrom(BODY_LOOKS);

/** A form's rules for the named fields. The `optional` ones may be left empty. */
export const rulesFor = (required, optional = []) =>
  Object.fromEntries(
    [...required, ...optional].map((name) => [
      name,
      (value) =>
        optional.includes(name) && (value ?? "") === ""
          ? undefined
          : fleetFieldError(name, value?.trim?.() ?? value),
    ]),
  );

/** The entries of `values` that the agent changed, so that saving overwrites nobody else's change. */
export const editedSince = (opened, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
    ),
  );
