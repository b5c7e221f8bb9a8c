import { expect, test } from '../support/fixtures';
import {
  expectAtTop,
  getHeading,
  openPreview,
  STEPS_TEXT,
} from './previewSupport';

test('scrolls to the heading of an anchor', async ({ app }) => {
  await openPreview(app, `[Jump](#step-200)\n\n${STEPS_TEXT}`);

  await app.preview.getByRole('link', { name: 'Jump' }).tap();

  await expectAtTop(getHeading(app, 'Step 200'));
});

test('opens the section around an HTML anchor', async ({ app }) => {
  await openPreview(
    app,
    `[Jump](#title)\n\n${STEPS_TEXT}<details>\n\n<a name="title"></a>Target\n\n</details>`,
  );

  await app.preview.getByRole('link', { name: 'Jump' }).tap();

  await expect(app.preview.getByText('Target')).toBeInViewport();
});

test('goes to a footnote and back', async ({ app }) => {
  await openPreview(app, `Claim[^a]\n\n${STEPS_TEXT}[^a]: Source`);

  await app.preview.getByRole('link', { name: 'Footnote 1' }).tap();
  await expect(app.preview.getByText('Source')).toBeInViewport();

  await app.preview.getByRole('link', { name: 'Back to reference 1' }).tap();
  await expect(app.preview.getByText('Claim')).toBeInViewport();
});

test('opens a relative link, and Back returns', async ({ app }) => {
  await openPreview(app, '[Next](trips/Day%20one.md)', {
    'Notes/trips/Day one.md': '# Arrival',
  });

  await app.preview.getByRole('link', { name: 'Next' }).tap();
  await expect(getHeading(app, 'Arrival')).toBeVisible();

  await app.getButton('Back').tap();
  await expect(app.preview.getByRole('link', { name: 'Next' })).toBeVisible();
});

test('opens a wiki link at its heading', async ({ app }) => {
  await openPreview(app, '[[Steps#Step 120|Next]]', {
    'Notes/guides/Steps.md': STEPS_TEXT,
  });

  await app.preview.getByRole('link', { name: 'Next' }).tap();

  await expectAtTop(getHeading(app, 'Step 120'));
});

test('opens a web link outside the app', async ({ app, context }) => {
  const url = new URL('/linked-page', app.url).href;
  await context.route(url, route => route.fulfill({ body: 'Linked' }));
  await openPreview(app, `[Site](${url})`);
  const newPage = context.waitForEvent('page');

  await app.preview.getByRole('link', { name: 'Site' }).tap();

  await expect(await newPage).toHaveURL(url);
  await expect(app.preview.getByRole('link', { name: 'Site' })).toBeVisible();
});

test('opens no other scheme', async ({ app }) => {
  await openPreview(app, '[Call](tel:0)');

  await app.preview.getByRole('link', { name: 'Call' }).tap();

  await expect(
    app.getText('Birchmark opens only web, email and note links'),
  ).toBeVisible();
});
