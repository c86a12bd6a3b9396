import { found } from "../server/errors.js";
import { drawCar } from "./cars/draw-car.js";

const A_DAY = "public, max-age=86400";

export async function carPictureRoutes(app) {
  app.get("/demo/cars/:name", { schema: { hide: true } }, async (request, reply) => {
    const [, ...name] = found(/^(\w+)-(.+)-(\w+)\.svg$/.exec(request.params.name), "picture");
    const picture = found(drawCar(...name), "picture");
    return reply.type("image/svg+xml").header("cache-control", A_DAY).send(picture);
  });
}
