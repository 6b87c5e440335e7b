import { Directory, File, Paths } from 'expo-file-system';

/**
 * @typedef {{userId: string, labelId: string, fileName: string}} FileKey
 *
 * @typedef {object} PdfCache Each label's PDFs and images, stored on the device by user.
 * @property {(key: FileKey) => Promise<string | null>} findUri
 * @property {(key: FileKey, bytes: Uint8Array) => Promise<string>} saveFile Resolves with its URI.
 * @property {(userId: string, labelIds: string[]) => Promise<void>} retainLabels Deletes the files
 *   of all other labels.
 * @property {(userId: string) => Promise<void>} clear
 */

// Not Paths.cache: the system may empty that directory while the device is offline.
function getUserDirectory(userId) {
  return new Directory(Paths.document, 'labels', userId);
}

function getFile({ userId, labelId, fileName }) {
  return new File(getUserDirectory(userId), labelId, fileName);
}

/** @returns {PdfCache} */
export function createPdfCache() {
  return {
    async findUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },

    async saveFile(key, bytes) {
      // Written under another name first, so that an interrupted write is never a cache hit.
      const partialFile = getFile({ ...key, fileName: `${key.fileName}.partial` });
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      const file = getFile(key);
      partialFile.moveSync(file, { overwrite: true });
      return file.uri;
    },

    async retainLabels(userId, labelIds) {
      const userDirectory = getUserDirectory(userId);
      if (!userDirectory.exists) return;
      for (const labelDirectory of userDirectory.list()) {
        if (!labelIds.includes(labelDirectory.name)) labelDirectory.delete();
      }
    },

    async clear(userId) {
      const userDirectory = getUserDirectory(userId);
      if (userDirectory.exists) userDirectory.delete();
    },
  };
}
