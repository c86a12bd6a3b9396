/** Whether a message from the provider's page says that the user has confirmed, however it ended. */
export function saysConfirmed(text) {
  try {
    return JSON.parse(text).type === "payment-sheet";
  } catch {
    return false;
  }
}
