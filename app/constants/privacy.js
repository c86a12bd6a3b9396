/** The privacy page, by topic. It describes the code, so change it with what is stored or erased. */
export const privacyFacts = ({
  operatorName,
  partnerName,
  passwordReset,
  sentryDsn,
  mapTileUrl,
}) => ({
  "What we store": [
    [
      "Your account",
      "Your name, email, phone, city, saved cars, waitlists and notifications. Your password is stored only as a hash.",
    ],
    [
      "Your license",
      "Photos of both sides, and its name, number, state, birth date and expiry. We don't keep the barcode's text or where a photo was taken, and we run no credit check.",
    ],
    [
      "Your car",
      "Your contract and signature, bills, payments, bookings and any delivery address. Of a card or bank account we keep only its kind and last digits.",
    ],
    [
      "What you send us",
      "Chat messages and their photos, and your position when you ask for roadside help. We don't track you or the car.",
    ],
    [
      "A driver link",
      `Your ${partnerName} account's name, email, id and status, with encrypted keys to check it. Never its password.`,
    ],
    [
      "On your device",
      "Your sign-in, and copies of your cars, payments and chat for reading offline. Never your license, and no advertising cookies.",
    ],
  ],
  "Who sees it": [
    [
      "Our staff",
      `People at ${operatorName} see your records to approve you, hand over a car and help you. Other customers see none of it.`,
    ],
    [
      "The payment provider",
      "It takes your card or bank details on its own page, and is told what to charge.",
    ],
    [partnerName, "If you link your account, we ask it whether you are still an active driver."],
    passwordReset && ["Our mail service", "It carries the emails that we send you."],
    sentryDsn && [
      "Crash reports",
      "They hold your account's id, and never your license or signature.",
    ],
    mapTileUrl && ["The map's provider", "Your browser asks it for the part of the map in view."],
  ],
  "Deleting your account": [
    ["How", "Choose Delete account in Profile, once you have no car and owe nothing."],
    [
      "What is erased",
      "Your profile, license details and photos, chat, saved cars, waitlists, notifications, driver link, addresses and roadside requests.",
    ],
    [
      "What is kept",
      "Signed contracts, with your name and signature, and the record of payments and of what our staff did. Also a coded form of your license number that can't be read back, so that a new account doesn't clear a decline or a failed debit.",
    ],
  ],
});
