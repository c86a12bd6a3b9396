import { registerRootComponent } from "expo";
import { prefetchFirstPage } from "./hooks/catalog/browse";
import { dropLastViewWithViewer } from "./stores/lastView";
import restoreDevice from "./stores/restoreDevice";
import { loadFonts } from "./utils/fonts";

// Building the page twice, first with skeletons, takes a slow phone longer than this wait.
const PATIENCE_MS = 300;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// The first page's data is asked for before React and the screens are run, so the two overlap.
async function start() {
  await restoreDevice();
  dropLastViewWithViewer();
  const firstPage = prefetchFirstPage();
  await pause(0);
  loadFonts();
  const App = require("./App").default;
  await Promise.race([firstPage, pause(PATIENCE_MS)]);
  registerRootComponent(() => <App prepared />);
}

start();
