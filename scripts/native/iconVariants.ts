export interface IconVariants {
  /** The drawing as it is, with rounded corners. */
  rounded: string;
  /** Without corners, because iOS applies its own mask. */
  fullBleed: string;
  /** With the transparent margin that desktop and pre-adaptive Android icons have. */
  inset: string;
  adaptiveForeground: string;
  /** Only its alpha channel is used: Android tints it. */
  adaptiveMonochrome: string;
}

const DRAWING_SIZE = 96;
// macOS draws an 824 px icon on a 1024 px canvas.
const INSET_MARGIN = (DRAWING_SIZE * 100) / 824;
// Android shows the central 72 dp of a 108 dp layer.
const ADAPTIVE_MARGIN = (DRAWING_SIZE * 18) / 72;

function createSvg(margin: number, css: string, content: string): string {
  const size = DRAWING_SIZE + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}"><style>${css}</style>${content}</svg>`;
}

/** `sourceSvg` has the elements `background`, `page`, `corner` and `marks`. */
export function createIconVariants(sourceSvg: string): IconVariants {
  const shapes = sourceSvg.replace(/<\/?svg[^>]*>/g, '');
  return {
    rounded: sourceSvg,
    fullBleed: createSvg(0, '', shapes.replace(/ rx="\d+"/, '')),
    inset: createSvg(INSET_MARGIN, '', shapes),
    adaptiveForeground: createSvg(
      ADAPTIVE_MARGIN,
      '#background { fill: none }',
      shapes,
    ),
    adaptiveMonochrome: createSvg(
      ADAPTIVE_MARGIN,
      '#background { fill: none } #page { fill: white } #corner { fill: gray } #marks { stroke: black }',
      `<mask id="shape">${shapes}</mask><rect width="${DRAWING_SIZE}" height="${DRAWING_SIZE}" mask="url(#shape)"/>`,
    ),
  };
}
