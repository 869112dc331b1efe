export function watchStorageKey(key: string, listener: () => void): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === key) listener();
  }
  addEventListener('storage', handleStorage);
  return () => removeEventListener('storage', handleStorage);
}
