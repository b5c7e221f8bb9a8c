import { AppState } from 'react-native';
import { createBridge, PAGE_READY_MESSAGE } from '../src/bridge/createBridge';
import { AUTOSAVE_DELAY_MS } from '../src/document/autosave';
import { openDocument } from '../src/document/openDocument';
import {
  connectEditor,
  createEditorHost,
} from '../src/editor/editorConnection';
import { startAppLifecycle } from '../src/store/appLifecycle';
import { createAppStore } from '../src/store/createAppStore';
import { TestDevice } from './TestDevice';

export const NOTE_URI = 'Notes/note.md';

export const advanceTimers = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Drops every pending timer, and with them the running app's pending file operations. */
export function killApp() {
  const now = Date.now();
  // Clearing the timers also rewinds the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Notifies the most recently launched app. */
export async function setAppState(status: 'active' | 'background') {
  AppState.currentState = status;
  AppState.addEventListener.mock.calls.findLast(
    ([type]) => type === 'change',
  )[1](status);
  await advanceTimers();
}

/** Returns a function that disconnects the page and drops the messages in flight. */
function connectPage(store, editor, bridgeLatencyMs: number) {
  let isConnected = true;
  const deliverMessage = receive =>
    bridgeLatencyMs
      ? setTimeout(() => isConnected && receive(), bridgeLatencyMs)
      : receive();

  const bridge = createBridge(
    createEditorHost(store.dispatch),
    message => void deliverMessage(() => editor.app.receiveMessage(message)),
  );
  editor.loadPage(message => {
    if (message === PAGE_READY_MESSAGE) {
      store.dispatch(connectEditor({ ...bridge, requestFocus: jest.fn() }));
    } else {
      deliverMessage(() => bridge.receiveMessage(message));
    }
  });
  return () => {
    isConnected = false;
    bridge.close();
    store.dispatch(connectEditor(null));
  };
}

/** Runs the real store without any screen, connected to a fake editor page. Needs fake timers. */
export async function launchStore(
  device: TestDevice,
  { serviceOverrides = {}, bridgeLatencyMs = 0 } = {},
) {
  const launch = device.createLaunch(serviceOverrides);
  const { editor } = launch;
  const store = await createAppStore(launch.services);
  let disconnectPage = connectPage(store, editor, bridgeLatencyMs);
  AppState.currentState = 'active';
  store.dispatch(startAppLifecycle());
  await advanceTimers();

  return {
    ...launch,
    store,
    /** Dispatches `thunk` and lets the work that it leaves running finish. */
    async runThunk(thunk) {
      const result = store.dispatch(thunk);
      await advanceTimers();
      return result;
    },
    /** Replaces the editor page by an empty one, as `PageView` does after a crash. */
    crashEditor() {
      disconnectPage();
      editor.snapshot = null;
      disconnectPage = connectPage(store, editor, bridgeLatencyMs);
    },
    async typeAndAutosave(text: string) {
      editor.appendText(text);
      await advanceTimers(AUTOSAVE_DELAY_MS);
    },
  };
}

/** Ends the running app without warning, launches it again, and opens `uri` if one is given. */
export async function relaunchStore(device: TestDevice, uri?: string) {
  killApp();
  const app = await launchStore(device);
  if (uri) {
    await app.runThunk(openDocument(uri));
  }
  return app;
}

/** Launches the store and opens `NOTE_URI`, which holds `content`. */
export async function openTestDocument(
  content: string | Uint8Array,
  otherFiles = {},
  serviceOverrides = {},
) {
  killApp();
  const app = await launchStore(
    new TestDevice({ [NOTE_URI]: content, ...otherFiles }),
    { serviceOverrides },
  );
  await app.runThunk(openDocument(NOTE_URI));
  return app;
}

/** Opens "first" and types " edit" while the file is read-only. */
export async function openWithFailedSave(otherFiles = {}) {
  const app = await openTestDocument('first', otherFiles);
  app.fileSystem.faults.writeFile = {
    code: 'readOnly',
    pathPattern: /note\.md$/,
  };
  await app.typeAndAutosave(' edit');
  return app;
}
