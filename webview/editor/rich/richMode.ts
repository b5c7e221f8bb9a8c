import type { Extension } from '@codemirror/state';
import { plainMode } from '../plainMode';
import { revealedOffset } from './revealedOffset';

export const richMode: Extension = [revealedOffset, plainMode];
