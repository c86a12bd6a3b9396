import { vehicleName } from "../../../rules/vehicle.js";
import CarPhoto from "./CarPhoto.jsx";
import TwoLines from "./TwoLines.jsx";

export default function CarCell({ vehicle, to }) {
  return (
    <div className="pictured">
      <CarPhoto photo={vehicle.photos[0]} />
      <TwoLines to={to} under={vehicle.vin}>
        {vehicleName(vehicle)}
      </TwoLines>
    </div>
  );
}
