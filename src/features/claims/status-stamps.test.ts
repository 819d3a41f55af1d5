import { NOW } from '@test/fixed-clock';

import { getStatusStamps } from './status-stamps';

const PAID_STAMPS = { submittedAt: '2026-12-01T09:00:00.000Z', paidAt: '2026-12-09T09:00:00.000Z' };

it('gives both stamps to a claim that is saved directly as paid', () => {
  expect(getStatusStamps('paid', NOW)).toEqual({ submittedAt: NOW, paidAt: NOW });
});

it('keeps the stamps of a claim whose status is unchanged', () => {
  expect(getStatusStamps('paid', NOW, PAID_STAMPS)).toEqual(PAID_STAMPS);
});

it('clears both stamps on a revert to draft', () => {
  expect(getStatusStamps('draft', NOW, PAID_STAMPS)).toEqual({ submittedAt: null, paidAt: null });
});
