import { contextBridge, ipcRenderer } from 'electron';
import {
  EVENT_CHANNEL,
  REQUEST_CHANNEL,
  type MainConnection,
  type WindowEvent,
} from './windowApi';

const mainConnection: MainConnection = {
  sendRequest: request => ipcRenderer.invoke(REQUEST_CHANNEL, request),
  addEventListener: listener => {
    // Electron's own event would expose `ipcRenderer` to the page.
    const forwardEvent = (_: unknown, event: WindowEvent) => listener(event);
    ipcRenderer.on(EVENT_CHANNEL, forwardEvent);
    return () => void ipcRenderer.off(EVENT_CHANNEL, forwardEvent);
  },
};

contextBridge.exposeInMainWorld('mainConnection', mainConnection);
