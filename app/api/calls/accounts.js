export default ({ get, post, patch, remove }) => ({
  checkHealth: () => get("/health"),
  getSettings: () => get("/settings"),
  signUp: (details) => post("/auth/signup", details),
  signIn: (credentials) => post("/auth/login", credentials),
  signOut: () => post("/auth/logout"),
  requestPasswordReset: ({ email }) => post("/auth/password-reset", { email }),
  confirmPasswordReset: (reset) => post("/auth/password-reset/confirm", reset),
  getMe: () => get("/me"),
  updateMe: (changes) => patch("/me", changes),
  deleteMe: () => remove("/me"),
});
