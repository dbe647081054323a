import { act, render, screen } from '@testing-library/react-native';
import App from './App';
import { createRuntime } from './createRuntime';
import { createTestServices } from './test/createTestContext';
import { pressButton, renderApp } from './test/renderApp';
import { createEmitter } from './utils/createEmitter';

test('shows the tabs once onboarding is done', async () => {
  await renderApp();

  expect(await screen.findByLabelText('Invoices tab')).toBeOnTheScreen();
});

test('shows the recovery screen with the cause when a migration fails', async () => {
  const services = await createTestServices();
  services.executeSql('create table outbox (id text)', []);

  await render(
    <App services={services} loadRuntime={() => createRuntime(services)} />,
  );
  await pressButton('Technical details');

  expect(await screen.findByText(/outbox/)).toBeOnTheScreen();
});

test('shows the progress of a rebuild', async () => {
  const rebuildProgress = createEmitter<number>();
  await render(
    <App
      services={await createTestServices()}
      loadRuntime={() => new Promise(() => {})}
      rebuildProgress={rebuildProgress}
    />,
  );

  await act(() => rebuildProgress.emit(0.4));

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});
