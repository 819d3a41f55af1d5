import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';

import { listClaimRows, saveClaim } from '../claim-form';
import { fillField, pickOption, pressButton } from '../controls';
import { NOW } from '../fixed-clock';
import { openApp } from '../render-app';
import { listAllFileNames } from '../stored-files';

const event = buildEvent({ id: 'event', claimLimitPence: 10000 });

describe('a new claim', () => {
  it('defaults to today, subsistence and the event in progress', async () => {
    const services = await openApp('/claims/new', { events: [event] });

    await fillField('Amount', '12,50');
    await saveClaim();

    expect(await listClaimRows(services)).toMatchObject([
      { eventId: 'event', date: '2027-01-08', category: 'subsistence', amountPence: 1250 },
    ]);
  });

  it('saves nothing when the amount is 0', async () => {
    const services = await openApp('/claims/new');

    await fillField('Amount', '0');
    await pressButton('Save claim');

    expect(await screen.findByText('Enter an amount above £0.00')).toBeOnTheScreen();
    expect(await listClaimRows(services)).toEqual([]);
  });

  it('shows what will be left for the day and the event', async () => {
    await openApp('/claims/new', { events: [event] });

    await fillField('Amount', '20');

    expect(await screen.findByLabelText('Left today: £34.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Left for this event: £520.00')).toBeOnTheScreen();
  });

  it('labels both balances of an estimated rate', async () => {
    await openApp('/claims/new', { events: [event] });

    await screen.findByLabelText('Left today: £54.00');

    expect(screen.getAllByText('Estimate')).toHaveLength(2);
  });

  it('shows the event’s balance under the amount when it is less than the day’s', async () => {
    const claims = [buildClaim({ eventId: 'event', date: '2027-01-05', amountPence: 53000 })];

    await openApp('/claims/new', { events: [event], claims });

    expect(await screen.findByText('£10.00 left for this event')).toBeOnTheScreen();
  });

  it('warns before a save that passes the limit', async () => {
    await openApp('/claims/new', { events: [event] });

    await fillField('Amount', '120');

    expect(await screen.findByText('This event will be £20.00 over its limit')).toBeOnTheScreen();
  });

  it('warns after a save that passes the limit', async () => {
    await openApp('/claims/new', { events: [event] });

    await fillField('Amount', '120');
    await saveClaim();

    expect(screen.getByText('This event is now £20.00 over its claim limit.')).toBeOnTheScreen();
  });

  it.each([
    ['the Close button', () => pressButton('Close')],
    ['a system back action', () => act(() => router.back())],
  ])('keeps typed text after %s and Keep editing', async (_trigger, closeForm) => {
    await openApp('/claims/new');
    await fillField('Description', 'Dinner');

    await closeForm();
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Dinner')).toBeOnTheScreen();
  });
});

describe('a submitted claim', () => {
  const claim = buildClaim({ eventId: 'event', date: '2027-01-02', status: 'submitted' });
  const receipt = buildReceipt({ claimId: claim.id, fileName: 'lunch.jpg' });

  function openClaim() {
    return openApp(`/claims/${claim.id}`, {
      events: [event],
      claims: [claim],
      receipts: [receipt],
    });
  }

  it('shows its stamp', async () => {
    await openClaim();

    expect(await screen.findByText('Submitted 2 Jan')).toBeOnTheScreen();
  });

  it('says that its date is outside its event', async () => {
    await openClaim();

    expect(await screen.findByText('This date is outside the event')).toBeOnTheScreen();
  });

  it('keeps its first stamp when it moves to paid', async () => {
    const services = await openClaim();

    await pickOption('Status', 'Paid');
    await saveClaim();

    expect(await listClaimRows(services)).toEqual([{ ...claim, status: 'paid', paidAt: NOW }]);
  });

  it('loses its stamp when it is reverted to draft', async () => {
    const services = await openClaim();

    await pressButton('Revert to draft');
    await saveClaim();

    expect(await listClaimRows(services)).toMatchObject([{ status: 'draft', submittedAt: null }]);
  });

  it('gets a new stamp when it is reverted and submitted again', async () => {
    const services = await openClaim();

    await pressButton('Revert to draft');
    await pickOption('Status', 'Submitted');
    await saveClaim();

    expect(await listClaimRows(services)).toMatchObject([{ submittedAt: NOW }]);
  });

  it('names its receipts and their retention date before a deletion', async () => {
    await openClaim();

    await pressButton('Delete claim');

    expect(await screen.findByText(/and 1 receipt .* until 2 Jan 2029/)).toBeOnTheScreen();
  });

  it('is deleted with its files', async () => {
    const services = await openClaim();

    await pressButton('Delete claim');
    await pressButton('Delete');
    await screen.findByText('Deleted the claim');

    expect(await listClaimRows(services)).toEqual([]);
    expect(listAllFileNames(services)).toEqual([]);
  });

  it('keeps its files when the deletion fails', async () => {
    const services = await openClaim();
    services.database.failStatements('COMMIT');

    await pressButton('Delete claim');
    await pressButton('Delete');
    await screen.findByText(/^Couldn’t delete this claim/);

    expect(listAllFileNames(services)).toEqual(['lunch.jpg']);
  });
});
