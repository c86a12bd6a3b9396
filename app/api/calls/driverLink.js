import { isLive } from "../../../rules/driver-link.js";
import { orLookUp } from "./orLookUp.js";

export default ({ get, post, remove }) => ({
  getDriverLink: () => get("/driver-link"),
  linkDriver: (credentials) =>
    orLookUp(
      post("/driver-link", credentials),
      () => get("/driver-link"),
      (link) => link.driverLinked,
    ),
  startDriverConsent: (returnTo) => post("/driver-link/consent", { returnTo }),
  checkDriverLink: () => post("/driver-link/check"),
  previewUnlink: () => get("/driver-link/unlink-preview"),
  unlinkDriver: () =>
    orLookUp(
      remove("/driver-link"),
      () => get("/driver-link"),
      (link) => !isLive(link.status),
    ),
  listDriverLinkHistory: (query) => get("/driver-link/history", query),
  getOffersRevision: () => get("/driver-offers/revision"),
  listDriverOffers: (query) => get("/driver-offers", query),
});
