export default ({ get, post, remove }) => ({
  getDriverLink: () => get("/driver-link"),
  linkDriver: (credentials) => post("/driver-link", credentials),
  unlinkDriver: () => remove("/driver-link"),
});
