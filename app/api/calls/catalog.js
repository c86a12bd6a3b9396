import { path } from "./path.js";

const ALL = { limit: 100 };

export default ({ get, post, put, remove }) => ({
  listMarkets: () => get("/markets", ALL),
  listLots: (filters) => get("/lots", { ...ALL, ...filters }),
  listVehicles: (filters) => get("/vehicles", filters),
  getVehicle: (id) => get(path`/vehicles/${id}`),
  getNextPickup: (lotId) => get(path`/lots/${lotId}/next-pickup`),
  getTerms: () => get("/terms"),
  listSimilarVehicles: (id) => get(path`/vehicles/${id}/similar`),
  listSavedVehicles: () => get("/saved-vehicles", ALL),
  saveVehicle: (id) => put(path`/saved-vehicles/${id}`),
  unsaveVehicle: (id) => remove(path`/saved-vehicles/${id}`),
  listWaitlist: () => get("/waitlist", ALL),
  joinWaitlist: (place) => post("/waitlist", place),
  leaveWaitlist: (id) => remove(path`/waitlist/${id}`),
});
