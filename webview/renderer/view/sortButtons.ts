import { createElement } from '../../content/createElement';
import type { ColumnSort } from '../tables/sortTableRows';

/** Turns the headers of a chunk's Markdown tables into buttons. `sorts` has one entry for each table. */
export function addSortButtons(
  chunkElement: HTMLElement,
  sorts: (ColumnSort | null)[],
): void {
  chunkElement.querySelectorAll('table[data-line]').forEach((table, index) => {
    const sort = sorts[index];
    table.querySelectorAll('th').forEach((header, column) => {
      const button = createElement(
        'button',
        'sort-button',
        ...header.childNodes,
      );
      if (!button.textContent.trim()) {
        button.setAttribute('aria-label', `Column ${column + 1}`);
      }
      header.append(button);
      if (sort?.column === column) {
        const order = sort.direction === 'asc' ? 'ascending' : 'descending';
        header.setAttribute('aria-sort', order);
      }
    });
  });
}
