import { LRUCache } from "lru-cache";

const MAX_ENTRIES = 500;

/**
 * Remembers answers that depend only on the catalog and on whether the viewer is a linked driver.
 * Each call has just read both from the database, so an answer is never stale.
 */
export function createCatalogCache() {
  const answers = new LRUCache({ max: MAX_ENTRIES });
  return function remember(request, question, work) {
    const driverLinked = Boolean(request.user?.driverLinked);
    const key = `${request.catalogVersion} ${driverLinked} ${question}`;
    let answer = answers.get(key);
    if (!answer) {
      answer = work(driverLinked);
      answers.set(key, answer);
      answer.catch(() => answers.delete(key));
    }
    return answer;
  };
}
