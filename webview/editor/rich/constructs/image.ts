import { Facet } from '@codemirror/state';
import type { ImageDescription, ImageRenderer } from '../../../content/image';
import { readMarkdownLink } from '../../links/readLink';
import type { TextRange } from '../../markdown/syntaxContext';
import type { DecorationBuilder, NodeDecorators } from '../DecorationBuilder';
import { RenderedWidget } from '../RenderedWidget';

/** The loaded document's image renderer. */
export const imageRenderer = Facet.define<ImageRenderer>();

/** The source follows the image, so that revealing it does not move the image. */
export function addImage(
  construct: TextRange,
  description: ImageDescription,
  builder: DecorationBuilder,
): void {
  const [renderImage] = builder.state.facet(imageRenderer);
  if (renderImage) {
    const widget = new RenderedWidget(
      'cm-image',
      JSON.stringify(description),
      element => renderImage(element, description),
    );
    builder.addWidget(construct.from, widget, -1);
    builder.addSyntax(construct, construct);
  }
}

export const image: NodeDecorators = {
  Image(node, builder) {
    const link = readMarkdownLink(builder.state, node);
    if (link?.reference.target) {
      const alt = builder.state.sliceDoc(link.textFrom, link.textTo);
      addImage(node, { reference: link.reference, alt }, builder);
    }
  },
};
