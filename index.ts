import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import App from './App';
import { createRuntime } from './createRuntime';
import { createServices } from './services/createServices';
import { registerTasks } from './tasks/registerTasks';
import { createEmitter } from './utils/createEmitter';
import { memoizeAsync } from './utils/memoizeAsync';

const services = createServices();
const rebuildProgress = createEmitter<number>();
const loadRuntime = memoizeAsync(() =>
  createRuntime(services, rebuildProgress.emit),
);

preventAutoHideAsync().catch(services.logError);
registerTasks(services, loadRuntime);
registerRootComponent(() =>
  createElement(App, { services, loadRuntime, rebuildProgress, onReady: hide }),
);
