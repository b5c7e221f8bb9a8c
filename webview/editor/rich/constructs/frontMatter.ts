import type { NodeDecorators } from '../DecorationBuilder';
import { addRawBlock } from '../rawBlock';

export const frontMatter: NodeDecorators = {
  FrontMatter: (node, builder) => addRawBlock(node, builder, 'Front matter'),
};
