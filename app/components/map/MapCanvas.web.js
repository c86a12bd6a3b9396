import L from "leaflet";
import "leaflet/dist/leaflet.css";
import { use, useEffect, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { colors, fonts, radii, shadows, space } from "../../constants/theme";
import { SettingsContext } from "../../context/SettingsContext";
import useReducedMotion from "../../hooks/device/useReducedMotion";
import AppText from "../AppText";
import Touchable from "../Touchable";
import addBaseLayer from "./addBaseLayer";
import "./leaflet.css";
import LotPin, { PIN_SIZE, pinLabel } from "./LotPin";
import placeLabels from "./placeLabels";
import regionAround from "./regionAround";

const CANVAS = {
  position: "absolute",
  inset: 0,
  background: colors.land,
  fontFamily: fonts.semibold,
  "--shadow": shadows.dialog,
};

// Above Leaflet's own panes, and clear of its scale and the frame's round corner.
const CREDIT = {
  position: "absolute",
  zIndex: 1000,
  right: 0,
  bottom: 0,
  maxWidth: "70%",
  paddingLeft: space.sm,
  paddingRight: space.xl,
  paddingVertical: 2,
  backgroundColor: colors.card,
  borderTopLeftRadius: radii.tag,
};

function Pin({ map, lot: { lat, lng, name }, children }) {
  const [html] = useState(() => document.createElement("div"));
  useEffect(() => {
    const icon = L.divIcon({ html, className: "", iconSize: [PIN_SIZE, PIN_SIZE] });
    const label = Object.assign(document.createElement("span"), { textContent: name });
    const marker = L.marker([lat, lng], { icon, keyboard: false, riseOnHover: true })
      .bindTooltip(label, { permanent: true })
      .addTo(map);
    placeLabels(map);
    return () => marker.remove();
  }, [map, html, lat, lng, name]);
  return createPortal(children, html);
}

export default function MapCanvas({ lots, selectedId, onSelect, pinText }) {
  const { mapTileUrl: tileUrl, mapTileAttribution } = use(SettingsContext) ?? {};
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const moving = !useReducedMotion();
  const { latitude, longitude, latitudeDelta, longitudeDelta } = regionAround(lots);

  useEffect(() => {
    const created = L.map(element.current, {
      attributionControl: false,
      scrollWheelZoom: false,
      zoomSnap: 0.25,
      zoomAnimation: moving,
      fadeAnimation: moving,
      inertia: moving,
    }).fitBounds([
      [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
      [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
    ]);
    created.on("zoomend", () => placeLabels(created));
    L.control.scale({ metric: false }).addTo(created);
    // Offline, the pins alone still show how the lots lie.
    addBaseLayer(created, tileUrl).catch(() => {});
    setMap(created);
    return () => {
      setMap(null);
      created.remove();
    };
  }, [latitude, longitude, latitudeDelta, longitudeDelta, tileUrl, moving]);

  return (
    <>
      <div ref={element} role="group" aria-label="Map of pickup lots" style={CANVAS} />
      {mapTileAttribution && (
        <AppText variant="tiny" style={CREDIT}>
          {mapTileAttribution}
        </AppText>
      )}
      {map &&
        lots.map((lot) => (
          <Pin key={lot.id} map={map} lot={lot}>
            <Touchable
              label={pinLabel(lot, pinText?.(lot))}
              aria-pressed={lot.id === selectedId}
              onPress={() => onSelect?.(lot)}
            >
              <LotPin text={pinText?.(lot)} selected={lot.id === selectedId} />
            </Touchable>
          </Pin>
        ))}
    </>
  );
}
