import { createElectronServices } from './renderer/createElectronServices';
import { mountApp } from './renderer/mountApp';
import type { MainConnection } from './windowApi';

/** Defined by electronPreload.ts. */
declare const mainConnection: MainConnection;

mountApp(createElectronServices(mainConnection));
