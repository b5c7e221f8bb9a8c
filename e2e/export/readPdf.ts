import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

const MILLIMETERS_PER_POINT = 25.4 / 72;

/** Each edge is the distance in millimeters from that edge of the page. `top` and `bottom` end at the baseline. */
function describeRun({ str, width, transform }, pageWidth, pageHeight) {
  const [fontSize, , , , x, y] = transform;
  return {
    text: str,
    fontSize,
    left: x * MILLIMETERS_PER_POINT,
    right: (pageWidth - x - width) * MILLIMETERS_PER_POINT,
    top: (pageHeight - y) * MILLIMETERS_PER_POINT,
    bottom: y * MILLIMETERS_PER_POINT,
  };
}

async function readPage(page) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();

  /** Returns the arguments of each drawing operation named `operatorName`. */
  async function listOperations(operatorName: string) {
    const { OPS } = await getResolvedPDFJS();
    const { fnArray, argsArray } = await page.getOperatorList();
    return argsArray.filter(
      (_args, index) => fnArray[index] === OPS[operatorName],
    );
  }

  return {
    size: [width, height].map(length =>
      Math.round(length * MILLIMETERS_PER_POINT),
    ),
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
    runs: items
      .filter(item => item.str.trim())
      .map(item => describeRun(item, width, height)),
    links: (await page.getAnnotations()).map(({ url, dest }) => url ?? dest),
    listOperations,
  };
}

export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(bytes);
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  return {
    title: (await pdf.getMetadata()).info.Title,
    text: pages.map(page => page.text).join('\n'),
    pages,
  };
}
