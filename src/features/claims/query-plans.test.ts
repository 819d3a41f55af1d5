import { NOW, TODAY } from '@test/fixed-clock';
import { createTestServices } from '@test/services';

import { getDueDrafts, getStatusTotals, listClaims, updateClaimStatus } from './queries';

async function getQueryPlan(runQuery) {
  const { database } = await createTestServices();
  await runQuery(database);

  const [sql] = database.beforeStatement.mock.lastCall;
  const parameters = Array.from(sql.matchAll(/\?/g), () => 1);
  const steps = database.connection.prepare(`explain query plan ${sql}`).all(parameters);

  return steps.map((step) => step.detail).join('\n');
}

it.each(['all', 'paid', 'due'] as const)(
  'reads a page of filter=%s in index order',
  async (filter) => {
    const criteria = { filter, searchText: '', today: TODAY };

    const plan = await getQueryPlan((database) =>
      listClaims(database, criteria, { limit: 30, offset: 30 }),
    );

    expect(plan).toMatch(/claims USING INDEX/);
    expect(plan).not.toMatch(/TEMP B-TREE|SCAN receipts|SCAN events/);
  },
);

it.each([
  ['totals', (database) => getStatusTotals(database)],
  ['due drafts', (database) => getDueDrafts(database, TODAY)],
])('reads the %s from a covering index', async (_title, runQuery) => {
  expect(await getQueryPlan(runQuery)).toMatch(/COVERING INDEX claims_by_status/);
});

it.each([
  [{ ids: ['claim'] }, '(id=?)'],
  [{ eventId: 'event' }, '(event_id=?)'],
])('updates %j through its own key', async (selection, expectedConstraint) => {
  const change = { selection, fromStatus: 'draft', toStatus: 'submitted' } as const;

  const plan = await getQueryPlan((database) => updateClaimStatus(database, change, NOW));

  expect(plan).toContain(expectedConstraint);
});
