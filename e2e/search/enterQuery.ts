import type { AppDriver } from '../support/AppDriver';

export const SEARCH_LABEL = 'Search all folders';

export async function enterQuery(app: AppDriver, query: string) {
  await app.getButton(SEARCH_LABEL).click();
  await app.getField(SEARCH_LABEL).fill(query);
}
