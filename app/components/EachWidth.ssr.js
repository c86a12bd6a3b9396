import { DrawnWide } from "../hooks/device/useWide";

// site/shellCss.js shows the one that fits.
export default function EachWidth({ children }) {
  return ["narrow", "wide"].map((width) => (
    <div key={width} data-width={width}>
      <DrawnWide value={width === "wide"}>{children}</DrawnWide>
    </div>
  ));
}
