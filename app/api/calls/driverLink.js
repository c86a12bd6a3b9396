export default ({ get, post, remove }) => ({
  getDriverLink: () => get("/driver-link"),
  linkDriver: (credentials) => post("/driver-link", credentials),
  startDriverConsent: (returnTo) => post("/driver-link/consent", { returnTo }),
  checkDriverLink: () => post("/driver-link/check"),
  previewUnlink: () => get("/driver-link/unlink-preview"),
  unlinkDriver: () => remove("/driver-link"),
  listDriverLinkHistory: (query) => get("/driver-link/history", query),
  listDriverOffers: (query) => get("/driver-offers", query),
});
