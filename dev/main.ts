import { createDomServices } from '../desktop/renderer/createDomServices';
import { mountApp } from '../desktop/renderer/mountApp';
import { sendDevRequest } from './devClient';
import { devPdfOutput } from './devPdfOutput';
import { pickDevFolder } from './pickDevFolder';

const services = createDomServices(sendDevRequest);

mountApp({
  ...services,
  folderStore: { ...services.folderStore, pickFolder: pickDevFolder },
  pdfService: { ...services.pdfService, ...devPdfOutput },
});
