// Runs in the head, before anything is painted. takeOver.js reads what it leaves in `early`.
{
  const CONTROL = "button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]";
  const early = (window.early = { taps: new Set(), listening: new AbortController() });
  const on = (types, listener) =>
    types.split(" ").forEach((type) =>
      addEventListener(type, listener, {
        capture: true,
        passive: true,
        signal: early.listening.signal,
      }),
    );

  // A link needs no help. Any other control waits for the app, and shows that it does.
  on("click keydown", ({ target, key }) => {
    const control = target.closest(CONTROL);
    const typing = control?.matches("input");
    if (!control || !(typing ? ["Enter"] : [undefined, "Enter", " "]).includes(key)) return;
    early.taps.delete(control);
    early.taps.add(control);
    control.dataset.tapped = "";
  });
  on("touchstart mousedown", () => (early.pressed = true));
  on("touchend touchcancel mouseup dragend", () => (early.pressed = false));
  on("touchend mouseup scroll", () => (early.movedAt = performance.now()));

  // The server cannot know who is looking, and a guest's prices are not a driver's.
  const { dataset } = document.documentElement;
  const hasCity = () => JSON.parse(localStorage.getItem("market"))?.state.marketId;
  if (localStorage.getItem("session") || (dataset.drawnFor === "newcomer" && hasCity())) {
    dataset.notTheirs = "";
  }
}
