import { StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import LotPin, { pinLabel } from "./LotPin";
import regionAround from "./regionAround";

const CENTRE = { x: 0.5, y: 0.5 };

export default function MapCanvas({ lots, selectedId, onSelect, pinText }) {
  return (
    <MapView
      key={lots[0].marketId}
      initialRegion={regionAround(lots)}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {lots.map((lot) => (
        <Marker
          key={lot.id}
          accessibilityLabel={pinLabel(lot, pinText?.(lot))}
          coordinate={{ latitude: lot.lat, longitude: lot.lng }}
          anchor={CENTRE}
          onPress={() => onSelect?.(lot)}
        >
          <LotPin text={pinText?.(lot)} selected={lot.id === selectedId} />
        </Marker>
      ))}
    </MapView>
  );
}
