/** A phone's app holds all of its code, so none of it can go missing. */
export default async function reloadIfOutdated() {}
