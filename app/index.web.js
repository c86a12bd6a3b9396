import { registerRootComponent } from "expo";
import { prefetchFirstPage } from "./hooks/catalog/browse";
import {
  adoptServedQueries,
  keepServedPage,
  leaveServedPage,
  pause,
  takeOver,
} from "./site/takeOver";
import restoreDevice from "./stores/restoreDevice";

// Building the page twice, first with skeletons, takes a slow phone longer than this wait.
const PATIENCE_MS = 300;

function mount() {
  const App = require("./App").default;
  registerRootComponent(() => <App prepared />);
}

// The first page's data is asked for before React and the screens are run, so the two overlap.
async function startAfresh() {
  const firstPage = prefetchFirstPage();
  await pause(0);
  require("./App");
  await Promise.race([firstPage, pause(PATIENCE_MS)]);
  mount();
}

async function start() {
  const served = keepServedPage();
  await restoreDevice();
  adoptServedQueries();
  await (served ? takeOver(mount) : startAfresh());
  leaveServedPage();
}

start();
