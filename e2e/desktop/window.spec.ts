import { test } from './desktopFixtures';

test('closes on request when nothing is unsaved', async ({ app, desktop }) => {
  await app.openNote('text');

  await desktop.requestClose();

  await desktop.expectClosed();
});
