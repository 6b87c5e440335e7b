const API_PATH_PATTERN = /^\/(v1|dev|health|socket\.io)\b/;

/** Runs in the page. The query cache is saved with a delay, and the app cannot start without it. */
function hasPersistedAccount() {
  return Object.values(localStorage).some((value) => value.includes('"queryKey":["account"]'));
}

/** Reloads the app in airplane mode. Its bundle and assets still load, as they do on a phone. */
export async function restartOffline(page) {
  await page.waitForFunction(hasPersistedAccount);
  await page.route(
    (url) => url.protocol === 'http:' && !API_PATH_PATTERN.test(url.pathname),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
}

/** Runs in the page. Opening a database that does not exist would create it without its store. */
async function listCachedPaths() {
  const awaitRequest = (request) =>
    new Promise((resolve) => {
      request.onsuccess = () => resolve(request.result);
    });
  if ((await indexedDB.databases()).length === 0) return [];
  const database = await awaitRequest(indexedDB.open('parcelwren'));
  return awaitRequest(database.transaction('labelFiles').objectStore('labelFiles').getAllKeys());
}

export async function countCachedPdfs(page) {
  const paths = await page.evaluate(listCachedPaths);
  return paths.filter((path) => path.endsWith('.pdf')).length;
}
