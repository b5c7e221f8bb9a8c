import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';

export const HEAD = '| a | b |\n|---|---|\n';

export function getRows(app: AppDriver) {
  return app.editor.locator('.cm-tableRow');
}

/** Row 0 is the header. */
export function getCells(app: AppDriver, rowIndex: number) {
  return getRows(app).nth(rowIndex).locator('.cm-tableCell');
}

/** Taps the padding at one edge of a cell, and waits until the cell is active. */
export async function tapCell(
  app: AppDriver,
  rowIndex: number,
  columnIndex: number,
  edge: 'left' | 'right' = 'right',
) {
  const cell = getCells(app, rowIndex).nth(columnIndex);
  const { width } = await cell.boundingBox();
  await cell.tap({ position: { x: edge === 'left' ? 6 : width - 6, y: 20 } });
  await expect(getRows(app).nth(rowIndex)).toHaveCSS(
    '--activeColumn',
    String(columnIndex + 1),
  );
}
