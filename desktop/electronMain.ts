import electron from 'electron';
import { startShell } from './shell/startShell';

void startShell(electron, __dirname);
