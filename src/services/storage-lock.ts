/** A phone runs one instance of the app, so storage is always free. */
export async function acquireStorageLock(_onWait: () => void): Promise<void> {}
