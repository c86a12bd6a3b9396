// The whole tab goes, since a window opened after a wait is blocked as a pop-up.
export const visitConsentPage = async (fetchUrl) => window.location.assign(await fetchUrl());
