import { buildPagesOnce } from './pageBuild';

void buildPagesOnce();
