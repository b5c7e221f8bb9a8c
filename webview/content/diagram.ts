import DOMPurify from 'dompurify';
import type { MermaidError } from 'mermaid';
import { diagramConfig } from './diagramConfig';
import { loadLibrary } from './loadLibrary';
import { createNotice } from './notice';
import { StringCache } from './StringCache';

/** A diagram that would have to shrink further scrolls instead. */
const MIN_SCALE = 0.7;
const MAX_CACHE_LENGTH = 4_000_000;

const svgCache = new StringCache(MAX_CACHE_LENGTH);

async function drawSvg(source: string): Promise<string> {
  const mermaid = await loadLibrary('mermaidLibrary');
  const options = { config: diagramConfig };
  await mermaid.prepare(source, options);
  const svg = DOMPurify.sanitize(mermaid.renderSync(source, options).svg, {
    USE_PROFILES: { svg: true, svgFilters: true },
    FORBID_TAGS: ['image', 'feImage', 'style'],
  });
  svgCache.set(source, svg);
  return svg;
}

function describeDiagramError(error: unknown): string {
  const { code, line, shortMessage } = error as Partial<MermaidError>;
  if (code === 'UNSUPPORTED_DIAGRAM') {
    return 'Start with a diagram type, such as “flowchart LR”.';
  }
  if (code === 'LIMIT') {
    return 'It is too large. Split it into smaller diagrams.';
  }
  const reason = shortMessage ?? 'Check its text for mistakes.';
  return line ? `Line ${line}: ${reason}` : reason;
}

/** Fills `element` with a Mermaid diagram or its error. A recently drawn one is there before this returns. */
export async function renderDiagram(
  element: HTMLElement,
  source: string,
): Promise<void> {
  element.classList.add('diagram');
  try {
    element.innerHTML = svgCache.get(source) ?? (await drawSvg(source));
    const width = element.querySelector('svg')?.viewBox.baseVal.width ?? 0;
    element.style.setProperty('--minDiagramWidth', `${width * MIN_SCALE}px`);
    element
      .querySelector('svg:not([aria-labelledby])')
      ?.setAttribute('aria-label', 'Diagram');
  } catch (error) {
    element.replaceChildren(
      createNotice(
        'error',
        "Couldn't draw this diagram",
        describeDiagramError(error),
      ),
    );
  }
}
