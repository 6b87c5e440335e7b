import { createStore, delMany, get, keys, set } from 'idb-keyval';

function formatPath({ userId, labelId, fileName }) {
  return `${userId}/${labelId}/${fileName}`;
}

function parsePath(path) {
  const [userId, labelId] = path.split('/');
  return { userId, labelId };
}

/**
 * Stores the files in IndexedDB, since expo-file-system has no web implementation.
 *
 * @returns {import('./pdfCache').PdfCache}
 */
export function createPdfCache() {
  const store = createStore('parcelwren', 'labelFiles');
  const objectUrls = new Map();

  function getObjectUrl(path, blob) {
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  }

  function revokeObjectUrl(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
  }

  async function retainLabels(userId, labelIds) {
    const evictedPaths = (await keys(store)).filter((path) => {
      const key = parsePath(path);
      return key.userId === userId && !labelIds.includes(key.labelId);
    });
    await delMany(evictedPaths, store);
    evictedPaths.forEach(revokeObjectUrl);
  }

  return {
    async findUri(key) {
      const path = formatPath(key);
      const blob = await get(path, store);
      return blob ? getObjectUrl(path, blob) : null;
    },

    async saveFile(key, bytes) {
      const path = formatPath(key);
      const type = path.endsWith('.pdf') ? 'application/pdf' : 'image/png';
      const blob = new Blob([bytes], { type });
      await set(path, blob, store);
      revokeObjectUrl(path);
      return getObjectUrl(path, blob);
    },

    retainLabels,
    clear: (userId) => retainLabels(userId, []),
  };
}
