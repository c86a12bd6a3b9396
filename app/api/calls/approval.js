export default ({ get, post, upload }) => ({
  uploadImage: (uri) => upload("/uploads", uri),
  readLicense: (imageRef) => post("/license-scans/read", { imageRef }),
  submitLicenseScan: (scan) => post("/license-scans", scan),
  listLicenseScans: (page) => get("/license-scans", page),
});
