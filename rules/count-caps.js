// The server stops counting at these, so that a count costs the same however many rows there are.
export const QUEUE_COUNT_CAP = 100;
export const WAITLIST_COUNT_CAP = 1000;
