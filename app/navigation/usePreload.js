/** A phone has the whole app already. The website's twin fetches the rest of it. */
export default function usePreload() {}
