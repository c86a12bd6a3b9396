const NEXT_STATES = {
  draft: ["signed", "cancelled"],
  signed: ["paid", "draft", "cancelled"],
  paid: ["scheduled", "cancelled"],
  scheduled: ["active", "cancelled"],
  active: ["returning", "returned"],
  returning: ["returned", "active"],
  returned: [],
  cancelled: [],
};

export const STATES = Object.keys(NEXT_STATES);
export const HOLD_STATES = ["draft", "signed"];
export const AWAITING_HANDOVER_STATES = ["paid", "scheduled"];
export const DRIVING_STATES = ["active", "returning"];
export const COMMITTED_STATES = [...AWAITING_HANDOVER_STATES, ...DRIVING_STATES];
export const OPEN_STATES = [...HOLD_STATES, ...COMMITTED_STATES];

export const HOLD_MINUTES = 30;
export const HOLDS_PER_DAY = 10;

export const canMove = (from, to) => NEXT_STATES[from].includes(to);
