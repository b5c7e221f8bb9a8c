import { createDomServices } from '../desktop/renderer/createDomServices';
import { mountApp } from '../desktop/renderer/mountApp';
import { createDevDesktop } from './createDevDesktop';
import { sendDevRequest } from './devClient';
import { devPdfOutput } from './devPdfOutput';
import { pickDevFolder } from './pickDevFolder';

const services = createDomServices(sendDevRequest);

mountApp({
  ...services,
  folderStore: { ...services.folderStore, pickFolder: pickDevFolder },
  pdfService: { ...services.pdfService, ...devPdfOutput },
  desktop: new URLSearchParams(location.search).has('desktop')
    ? createDevDesktop()
    : undefined,
});
