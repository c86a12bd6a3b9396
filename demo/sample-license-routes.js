import { randomInt } from "node:crypto";

const KINDS = {
  valid: {},
  expired: { expiry: "2021-04-17" },
  "under-18": { firstName: "RILEY", dob: "2020-04-17" },
};

// A license that another account holds waits for an agent, so each barcode gets a number of its
// own. The front is a separate download and cannot know it.
const NUMBER_FOR = {
  front: () => "IN THE BARCODE",
  back: () => `S${randomInt(1e10, 1e11)}`,
};

/** Serves /demo/licenses/<valid|expired|under-18>-<front|back>.jpg. */
export async function sampleLicenseRoutes(app) {
  for (const [kind, fields] of Object.entries(KINDS)) {
    for (const [side, number] of Object.entries(NUMBER_FOR)) {
      const options = { schema: { hide: true } };
      app.get(`/demo/licenses/${kind}-${side}.jpg`, options, async (request, reply) => {
        // Loaded on first use: sharp and the barcode writer would weigh on every start.
        const { drawSampleLicense } = await import("./sample-license.js");
        const image = await drawSampleLicense(side, { ...fields, licenseNumber: number() });
        return reply.type("image/jpeg").header("cache-control", "no-store").send(image);
      });
    }
  }
}
