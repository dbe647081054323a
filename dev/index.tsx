import { registerRootComponent } from 'expo';
import App from '../App';
import { createRuntime } from '../createRuntime';
import { registerTasks } from '../tasks/registerTasks';
import { memoizeAsync } from '../utils/memoizeAsync';
import { addDemoData } from './demo/addDemoData';
import { turnOnDemoSync } from './demo/turnOnDemoSync';
import DialogHost from './fakes/ui/DialogHost';
import { createPreviewServices } from './preview/createPreviewServices';

// `?data=fresh` and `?data=demo` reset the simulated device, `now` sets its
// clock, `sync=demo` syncs it through the development server, and
// `fault=migration` makes the database fail to open.
async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', '/');
  const { services, saveSnapshot } = await createPreviewServices({
    isReset: parameters.has('data'),
    timeMs: new Date(parameters.get('now') ?? Date.now()).getTime(),
  });

  const loadRuntime = memoizeAsync(async () => {
    if (parameters.get('fault') === 'migration') {
      throw new Error('database disk image is malformed');
    }
    const runtime = await createRuntime(services);
    if (parameters.get('data') === 'demo') {
      await addDemoData(runtime);
    }
    if (parameters.get('sync') === 'demo') {
      await turnOnDemoSync(runtime);
    }
    await saveSnapshot();
    runtime.database.changes.subscribe(() => {
      setTimeout(saveSnapshot);
    });
    window.preview = { services, runtime };
    return runtime;
  });

  registerTasks(services, loadRuntime);
  registerRootComponent(() => (
    <>
      <App services={services} loadRuntime={loadRuntime} />
      <DialogHost services={services} />
    </>
  ));
}

startPreview().catch(console.error);
