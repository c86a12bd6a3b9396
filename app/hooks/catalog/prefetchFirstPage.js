/** Only the website has an address to act on before its first render. */
export default function prefetchFirstPage() {}
