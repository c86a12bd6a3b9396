// What each page tells search engines and link previews: the props of Head.js, with its `status`.
// A page `drawnFor` a "newcomer" would differ for a guest who has chosen a city.
import { formatMoney } from "../../rules/money";
import { NOTICE_DAYS } from "../../rules/notice";
import { isOwnPhoto } from "../../rules/previews";
import { formatMiles, fuelLabel, vehicleName } from "../../rules/vehicle";
import { api } from "../api";
import { isNotFound } from "../api/ApiError";
import { addressOf } from "../routing/links";
import { ROUTES } from "../routing/routes";
import { carsInTitle } from "../routing/titles";

const PROMISE = `Warranty, maintenance and roadside help are included, and you can return it with ${NOTICE_DAYS} days' notice.`;

const findMarket = async (id) => (await api.listMarkets()).items.find((market) => market.id === id);

/** A page that only the app can draw, such as an account's. */
export const describeOtherPage = async ({ name }) => ({
  title: ROUTES[name].title,
  description: `Subscribe to a car by the month. ${PROMISE}`,
});

const plain = (facts) => async (route) => ({ ...(await describeOtherPage(route)), ...facts });

async function describeCity(route) {
  const id = route.params?.market;
  const market = await findMarket(id);
  if (!market) return plain(id ? { status: 404 } : { drawnFor: "newcomer" })(route);
  return {
    title: carsInTitle(market),
    description:
      market.status === "live"
        ? `Subscribe to a car in ${market.name} for one monthly price. ${PROMISE}`
        : `Cars by the month are coming to ${market.name}. Join the waitlist to hear when.`,
    path: addressOf("Browse", { market: id }),
  };
}

function previewOf(photo = "") {
  if (isOwnPhoto(photo)) return `/previews${photo}.jpg`;
  return photo.startsWith("https:") && !/\.svg($|\?)/i.test(photo) ? photo : undefined;
}

function carData(car, market, { path, picture }, absolute) {
  const price = (cents) => ({ price: (cents / 100).toFixed(2), priceCurrency: "USD" });
  const part = (name, cents, more) => ({
    "@type": "UnitPriceSpecification",
    name,
    ...price(cents),
    ...more,
  });
  return {
    "@context": "https://schema.org",
    "@type": "Car",
    name: vehicleName(car),
    url: absolute(path),
    image: picture && absolute(picture),
    brand: { "@type": "Brand", name: car.make },
    model: car.model,
    vehicleModelDate: String(car.year),
    vehicleConfiguration: car.trim ?? undefined,
    vehicleIdentificationNumber: car.vin,
    bodyType: car.bodyType,
    fuelType: fuelLabel(car) ?? undefined,
    vehicleSeatingCapacity: car.seats ?? undefined,
    mileageFromOdometer: { "@type": "QuantitativeValue", value: car.mileage, unitCode: "SMI" },
    offers: {
      "@type": "Offer",
      businessFunction: "http://purl.org/goodrelations/v1#LeaseOut",
      availability: `https://schema.org/${car.status === "available" ? "InStock" : "OutOfStock"}`,
      areaServed: market.name,
      ...price(car.shownMonthlyCents),
      priceSpecification: [
        part("Monthly price", car.shownMonthlyCents, { unitCode: "MON" }),
        part("Upfront fee", car.upfrontCents),
      ],
    },
  };
}

async function describeCar(route) {
  const car = await api.getVehicle(route.params.vehicleId).catch((error) => {
    if (!isNotFound(error)) throw error;
  });
  if (!car) return plain({ status: 404 })(route);
  const market = await findMarket(car.marketId);
  const name = vehicleName(car);
  const monthly = `${formatMoney(car.shownMonthlyCents)} a month`;
  const places = {
    path: addressOf("CarDetail", { vehicleId: car.id }),
    picture: previewOf(car.photos[0]),
  };
  const words =
    car.status === "available"
      ? {
          headline: `${name}, ${monthly} in ${market.name}`,
          description: `${name} with ${formatMiles(car.mileage)} in ${market.name}: ${monthly} and ${formatMoney(car.upfrontCents)} upfront. ${PROMISE}`,
        }
      : {
          headline: `${name}, not available now`,
          description: `This ${name} is not available now. See similar cars in ${market.name}.`,
        };
  return {
    title: name,
    ...words,
    ...places,
    structuredData: (absolute) => carData(car, market, places, absolute),
  };
}

/** The screens that the server draws, by their names in routes.js. */
export const PUBLIC_PAGES = {
  Welcome: plain({ path: "/", drawnFor: "newcomer" }),
  Browse: describeCity,
  CarDetail: describeCar,
  Terms: plain({
    path: "/terms",
    description: "The terms of a car subscription, in full, to read before you sign up.",
  }),
  Privacy: plain({
    path: "/privacy",
    description: "What we store about you, who sees it, and what deleting your account erases.",
  }),
  NotFound: plain({ status: 404 }),
};
