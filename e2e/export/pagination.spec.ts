import { expect, test } from '../support/fixtures';
import { exportNote, repeatText } from './exportNote';

const DEFAULT_MARGIN = 15;

test('no page ends with a heading', async ({ app }) => {
  const { pages } = await exportNote(
    app,
    repeatText(
      60,
      number =>
        `# Heading\n\n## Heading\n\n${'Text\n\n'.repeat(1 + (number % 3))}`,
    ),
  );

  // The last line is the page number.
  const lastLines = pages.map(({ text }) => text.split('\n').at(-2));
  expect(lastLines.length).toBeGreaterThan(5);
  expect(new Set(lastLines)).toEqual(new Set(['Text']));
});

test('each page of a table has the header and whole rows', async ({ app }) => {
  const { pages } = await exportNote(
    app,
    `| Header |\n| --- |\n${'| first<br>middle<br>middle<br>middle<br>last |\n'.repeat(25)}`,
  );

  expect(pages.length).toBeGreaterThan(2);
  for (const { text } of pages) {
    expect(text).toMatch(/^Header\s+first[^]*last\s+\d$/);
  }
});

test('a diagram and a formula that are taller than the page each fit on one', async ({
  app,
}) => {
  const { pages } = await exportNote(
    app,
    `\`\`\`mermaid\nflowchart TD\n${repeatText(30, number => `Step${number}`, ' --> ')}\n\`\`\`\n\n` +
      `$$\\begin{matrix}${repeatText(80, number => `\\text{row${number}}`, '\\\\')}\\end{matrix}$$`,
  );

  expect(pages.map(page => page.text)).toEqual([
    expect.stringMatching(/Step1\b[^]*Step30/),
    expect.stringMatching(/row1\b[^]*row80/),
  ]);
});

test('wide content fits between the margins and does not shrink the other text', async ({
  app,
}) => {
  const wideBlocks = [
    `\`\`\`\n${'x'.repeat(300)} END\n\`\`\``,
    `|${'Column|'.repeat(25)}END|\n|${'-|'.repeat(26)}`,
    `| Link |\n| - |\n| ${'x'.repeat(300)} END |`,
    `$$${'x+'.repeat(100)}\\text{END}$$`,
    `$$\\begin{matrix}${'x&'.repeat(60)}\\text{END}\\end{matrix}$$`,
    `- Inline $\\frac{${'x+'.repeat(50)}\\text{END}}{2}$`,
    `\`\`\`mermaid\nflowchart LR\n${repeatText(15, number => `Node${number} --> `)}END\n\`\`\``,
  ];

  const { text, pages } = await exportNote(
    app,
    `Normal\n\n${wideBlocks.join('\n\n')}`,
  );

  const runs = pages.flatMap(page => page.runs);
  expect(text.match(/END/g)).toHaveLength(wideBlocks.length);
  expect(
    runs.filter(run => Math.min(run.left, run.right) < DEFAULT_MARGIN - 0.5),
  ).toEqual([]);
  expect(runs[0].fontSize).toBeCloseTo(11, 1);
});
