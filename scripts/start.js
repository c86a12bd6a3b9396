await import("./build.js");
console.log("Opening the database…");
process.argv.splice(2, 0, "start");
await import("../bin/car-subscription.js");
