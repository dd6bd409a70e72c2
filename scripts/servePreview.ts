import { startPreviewServer } from './preview/startPreviewServer';

startPreviewServer();
