import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getRows, tapCell } from '../table/tableDriver';

const COSTS = `## Costs

| Item  | Where  | Cost |
| ----- | ------ | ---: |
| Cabin | Reine  |  640 |
| Ferry | Bodø   |   95 |
| Kayak | Hamnøy |  120 |
`;

const IRREGULAR_TABLES = `| Day | From | To | Departure | Notes |
| :-: | --- | --- | --: | --- |
| 1 | Bodø | **Moskenes** | 07:00 | Book the [ferry](Ferry.md) early, because it fills up in June |
| 2 | Reine | *Hamnøy* | 10:30 | \`kayak\\|bus\` |

City | Greeting
--- | ---
京都 | こんにちは | extra
Haifa | שלום
Oslo

> Agreed by phone:
>
> | Who | Brings |
> | --- | --- |
> | Ada | |

- Packing

  | Bag | Weight |
  | --- | --: |
  | Tent | 2.4 kg |

That is all.
`;

test('an active table cell', async ({ app, page }) => {
  await app.openNote(COSTS);

  await tapCell(app, 2, 1);

  await captureState(page, 'table-active-cell');
});

test('wide, ragged and nested tables', async ({ app, page }) => {
  await app.openNote(IRREGULAR_TABLES);

  await expect(getRows(app).first()).toBeVisible();

  await captureState(page, 'table-irregular');
});
