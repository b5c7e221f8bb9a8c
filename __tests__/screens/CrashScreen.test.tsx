import { NOTE_URI } from '../../test/launchStore';
import {
  advanceTime,
  pressControl,
  pressRow,
  queryRow,
  renderApp,
} from '../../test/renderApp';
import { TestDevice } from '../../test/TestDevice';

jest.useFakeTimers();
// React logs the error that the boundary catches.
jest.spyOn(console, 'error').mockImplementation();

async function editAndCrash() {
  const app = await renderApp(new TestDevice({ [NOTE_URI]: 'first' }));
  await pressRow('note.md');
  app.editor.appendText(' edit');
  // The footer throws on a count that cannot be converted to a number.
  app.editor.app.notify('reportCounts', { wordCount: { toString: null } });
  await advanceTime();
  return app;
}

it('saves the open document when a screen crashes', async () => {
  const { fileSystem } = await editAndCrash();

  expect(fileSystem.getText(NOTE_URI)).toBe('first edit');
});

it('returns to the Library', async () => {
  await editAndCrash();

  await pressControl('Back to your folders');

  expect(queryRow('Notes')).toBeOnTheScreen();
});
