/** Keeps the app's files and the user's data in the browser, and moves to a new version only at launch. */
export async function keepAvailableOffline() {
  navigator.storage.persist();
  // Offline, or where the browser forbids service workers, the app runs on as it is.
  const registration = await navigator.serviceWorker.register('./sw.js').catch(() => null);
  if (registration?.waiting && navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({type: 'SKIP_WAITING'});
  }
}
