// Outlasts a reload, and goes with the tab.
export default globalThis.sessionStorage;
