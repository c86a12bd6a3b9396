// Runs before the app, and shows Browse as this browser last saw it while the app starts.
// utils/lastView.web.js stores it, and React's first render replaces it.
{
  const view = JSON.parse(localStorage.getItem("lastView"));
  const build = document.querySelector("script[src*='/index-']").src;
  if (view?.url === location.href && view.width === innerWidth && view.build === build) {
    const style = document.createElement("style");
    style.textContent = view.css;
    const root = document.getElementById("root");
    root.innerHTML = view.html;
    // Its controls do nothing yet, so they must not seem to.
    root.firstElementChild.inert = true;
    root.firstElementChild.ariaHidden = true;
    root.append(style);
  }
}
