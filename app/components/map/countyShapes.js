import { feature } from "topojson-client";
import atlas from "us-atlas/counties-10m.json";

export default feature(atlas, atlas.objects.counties);
