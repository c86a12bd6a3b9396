import L from "leaflet";
import { colors } from "../../constants/theme";

const NEARBY_DEGREES = 3;
const LAND = { color: colors.lineStrong, weight: 1, fillColor: colors.land, fillOpacity: 1 };

/** Land, water and county lines from the US Census, so that the map needs no tile service. */
async function counties(centre) {
  const { default: shapes } = await import("./countyShapes");
  const near = ({ geometry }) => {
    const [lng, lat] = geometry.coordinates.flat(3);
    return Math.hypot(lat - centre.lat, lng - centre.lng) < NEARBY_DEGREES;
  };
  return L.geoJSON(shapes, { filter: near, style: LAND, interactive: false });
}

export default async function addBaseLayer(map, tileUrl) {
  if (tileUrl) return L.tileLayer(tileUrl).addTo(map);
  const centre = map.getCenter();
  map.setMinZoom(8).setMaxZoom(13).setMaxBounds(centre.toBounds(300_000));
  const layer = await counties(centre);
  // The map may have closed while the shapes were loading.
  if (!map.getContainer().isConnected) return layer;
  map.getContainer().style.background = colors.water;
  return layer.addTo(map);
}
