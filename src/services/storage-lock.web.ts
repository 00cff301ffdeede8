const LOCK_NAME = 'shoatsu/storage';
/** A reloaded page releases its lock a moment after its successor has asked for it. */
const WAIT_NOTICE_DELAY_MS = 1000;

/** Resolves once this tab is the only one that uses storage, which lasts until it closes. */
export function acquireStorageLock(onWait: () => void): Promise<void> {
  // Web Locks need a secure context, which a development server opened over the LAN is not.
  if (!isSecureContext) return Promise.resolve();
  return new Promise((resolve) => {
    const timeout = setTimeout(onWait, WAIT_NOTICE_DELAY_MS);
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timeout);
      resolve();
      return new Promise(() => undefined);
    });
  });
}
