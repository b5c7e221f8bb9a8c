import { buildPagesOnce } from '../pageBuild';
import { buildDesktopApp } from './desktopBuild';

void buildPagesOnce().then(() => buildDesktopApp('build/desktop'));
