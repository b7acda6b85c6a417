// Installs the service worker that lets the app start with its server stopped.

/** A new version waits until it is asked for, because the open page still needs the old one's files. */
export function keepAppOffline(onNewVersion: (switchToIt: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  const offer = ({ waiting, active }: ServiceWorkerRegistration) => {
    if (!waiting || !active) return;
    onNewVersion(() => {
      workers.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  };

  void workers.ready.then((registration) => {
    const watch = () => registration.installing?.addEventListener('statechange', () => offer(registration));
    registration.addEventListener('updatefound', watch);
    watch();
    offer(registration);
  });
  // It fails while the server is stopped, and the installed worker then carries on.
  workers.register('/service-worker.js').catch(() => undefined);
}
