import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import App from '../App';
import { createRuntime } from '../createRuntime';
import { startSync } from '../sync/turnOnSync';
import { registerTasks } from '../tasks/registerTasks';
import { createEmitter } from '../utils/createEmitter';
import { memoizeAsync } from '../utils/memoizeAsync';
import { addDemoData } from './demo/addDemoData';
import { DEMO_SYNC_CREDENTIALS } from './demo/demoSyncCredentials';
import DialogHost from './fakes/ui/DialogHost';
import { breakQueries } from './preview/breakQueries';
import { createPreviewServices } from './preview/createPreviewServices';
import { simulateFontScale } from './preview/simulateFontScale';
import type { Context } from '../operations/context';

/** Each reset makes the same ids, so that syncing the demo data again doubles no record. */
function withSequentialIds({ database, services }: Context): Context {
  let idCount = 0;
  const createId = (): string => {
    idCount += 1;
    return `demo-${idCount}`;
  };
  return { database, services: { ...services, createId } };
}

// docs/architecture.md lists the URL parameters.
async function startPreview(): Promise<void> {
  // Phones draw no focus ring.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>:focus { outline: none }</style>',
  );
  const parameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', '/');
  window.setFontScale = simulateFontScale(
    Number(parameters.get('fontScale') ?? 1),
  );
  const { services, saveSnapshot } = await createPreviewServices({
    isReset: parameters.has('data'),
    timeMs: new Date(parameters.get('now') ?? Date.now()).getTime(),
  });

  const navigation = createNavigationContainerRef();
  const rebuildProgress = createEmitter<number>();
  const loadRuntime = memoizeAsync(async () => {
    if (parameters.get('fault') === 'rebuild') {
      await new Promise(() => {
        setInterval(() => rebuildProgress.emit(0.4), 100);
      });
    }
    if (parameters.get('fault') === 'migration') {
      throw new Error('database disk image is malformed');
    }
    const runtime = await createRuntime(services);
    if (parameters.get('data') === 'demo') {
      await addDemoData(withSequentialIds(runtime));
    }
    if (parameters.get('sync') === 'demo') {
      // The first sync registers the key, and retries until the server is up.
      await startSync(runtime, DEMO_SYNC_CREDENTIALS);
    }
    await saveSnapshot();
    runtime.database.changes.subscribe(() => {
      setTimeout(saveSnapshot);
    });
    const queryState = parameters.get('queries');
    if (queryState === 'loading' || queryState === 'error') {
      breakQueries(queryState);
    }
    window.preview = { services, runtime, navigation };
    return runtime;
  });

  registerTasks(services, loadRuntime);
  registerRootComponent(() => (
    <>
      <App
        services={services}
        loadRuntime={loadRuntime}
        rebuildProgress={rebuildProgress}
        navigationRef={navigation}
      />
      <DialogHost services={services} />
    </>
  ));
}

startPreview().catch(console.error);
