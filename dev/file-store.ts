const STORE_NAME = 'files';

function openIndexedDb(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('vedic-timing-preview');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

const connection = openIndexedDb();

async function runTransaction<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await connection).transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  // An explicit commit completes even if the page unloads next.
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export function readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return runTransaction((store) => store.get(fileName));
}

export async function writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
  await runTransaction((store) => store.put(bytes, fileName));
}

export async function listFileNames(): Promise<string[]> {
  return (await runTransaction((store) => store.getAllKeys())).map(String);
}

export function deleteFile(fileName: string): Promise<void> {
  return runTransaction((store) => store.delete(fileName));
}

export function deleteAllFiles(): Promise<void> {
  return runTransaction((store) => store.clear());
}
