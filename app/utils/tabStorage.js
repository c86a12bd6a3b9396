// A phone's app is never reloaded, so memory is enough.
export default { getItem: () => null, setItem() {}, removeItem() {} };
