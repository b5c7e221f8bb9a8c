import { createDomServices } from '../desktop/renderer/createDomServices';
import { mountApp } from '../desktop/renderer/mountApp';
import { sendDevRequest } from './devClient';
import { pickDevFolder } from './pickDevFolder';

const services = createDomServices(sendDevRequest);

mountApp({
  ...services,
  folderStore: { ...services.folderStore, pickFolder: pickDevFolder },
});
