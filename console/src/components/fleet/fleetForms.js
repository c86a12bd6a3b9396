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

const pick = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/** The body of a change: only the fields that the agent edited, and what they held before. */
export function editsSince(seen, values) {
  const edited = Object.keys(values).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(seen[name]),
  );
  return { ...pick(values, edited), seen: pick(seen, edited) };
}

/** My list, with what someone else has added to or removed from the one that we both opened. */
export const mergeLists = (opened, mine, theirs) => [
  ...mine.filter((item) => theirs.includes(item) || !opened.includes(item)),
  ...theirs.filter((item) => !opened.includes(item) && !mine.includes(item)),
];
