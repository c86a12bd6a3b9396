import useWide from "../../hooks/device/useWide";
import LegalLinks from "../legal/LegalLinks";
import CarCosts from "./CarCosts";
import CarTerms from "./CarTerms";
import PhoneLayout from "./PhoneLayout";
import Specs, { FactStrip } from "./Specs";
import WholeCost from "./WholeCost";
import WideLayout from "./WideLayout";

const EQUAL_COLUMN = { flex: 1 };

/** A car's facts and costs, laid out for the window around the parts that depend on the viewer. */
export default function CarPage({ vehicle, settings, ...parts }) {
  const wide = useWide();
  const Layout = wide ? WideLayout : PhoneLayout;
  const sectionStyle = wide && EQUAL_COLUMN;
  return (
    <Layout
      photos={vehicle.photos}
      facts={<FactStrip vehicle={vehicle} />}
      costs={<CarCosts vehicle={vehicle} />}
      wholeCost={!vehicle.own && <WholeCost vehicle={vehicle} />}
      details={
        <>
          <CarTerms lot={vehicle.lot} settings={settings} sectionStyle={sectionStyle} />
          <Specs vehicle={vehicle} style={sectionStyle} />
        </>
      }
      links={<LegalLinks />}
      {...parts}
    />
  );
}
