import { screen } from 'expo-router/testing-library';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';

import { fillField, pickDay, pressButton } from '../controls';
import { openApp } from '../render-app';

const GERMANY_FORM_URL = '/events/new?countryCode=DE';

async function pickUnitedKingdom() {
  await pressButton(/^Country:/);
  await pressButton('United Kingdom');
}

describe('the daily rate', () => {
  it('follows a change of country', async () => {
    await openApp(GERMANY_FORM_URL);
    await fillField('Daily rate', '61');

    await pickUnitedKingdom();

    expect(screen.getByLabelText('Daily rate')).toHaveDisplayValue('£30.00');
  });

  it('is kept when it was typed before the first country', async () => {
    await openApp('/events/new');
    await fillField('Daily rate', '61');

    await pickUnitedKingdom();

    expect(screen.getByLabelText('Daily rate')).toHaveDisplayValue('61');
  });

  it('survives a change of dates once typed', async () => {
    await openApp(GERMANY_FORM_URL);
    await fillField('Daily rate', '61');

    await pickDay('Start date', '12 January 2027');

    expect(screen.getByLabelText('Daily rate')).toHaveDisplayValue('61');
  });

  it('is labelled as the user’s own once typed', async () => {
    await openApp(GERMANY_FORM_URL);

    await fillField('Daily rate', '61');

    expect(screen.getByText('Your rate')).toBeOnTheScreen();
  });

  it('can be reset to the table rate', async () => {
    await openApp(GERMANY_FORM_URL);
    await fillField('Daily rate', '61');

    await pressButton('Reset to £54.00 (Estimate)');

    expect(screen.getByLabelText('Daily rate')).toHaveDisplayValue('£54.00');
  });

  it('stays a saved event’s own when its dates change', async () => {
    const event = buildEvent({ dailyRatePence: 4800 });
    await openApp(`/events/${event.id}/edit`, { events: [event] });

    await pickDay('Start date', '6 January 2027');

    expect(screen.getByLabelText('Daily rate')).toHaveDisplayValue('£48.00');
  });

  it('is requested for a country without one', async () => {
    await openApp('/events/new?countryCode=TR');

    await pressButton('Save event');

    expect(await screen.findByText('Enter the daily rate')).toBeOnTheScreen();
  });
});

describe('the dates', () => {
  it('update the entitlement', async () => {
    await openApp(GERMANY_FORM_URL);

    await pickDay('End date', '12 January 2027');

    expect(await screen.findByText('£270.00')).toBeOnTheScreen();
  });

  it('move the end when the start passes it', async () => {
    await openApp(GERMANY_FORM_URL);

    await pickDay('Start date', '12 January 2027');

    expect(
      await screen.findByRole('button', { name: 'End date: Tue 12 Jan 2027' }),
    ).toBeOnTheScreen();
  });

  it('show an overlap with another event', async () => {
    await openApp(GERMANY_FORM_URL, { events: [buildEvent({ name: 'Range week' })] });

    expect(await screen.findByText('Overlaps with Range week')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  const event = buildEvent();
  const claim = buildClaim({ eventId: event.id, status: 'submitted' });
  const seed = {
    events: [event],
    claims: [claim, buildClaim({ eventId: event.id })],
    receipts: [buildReceipt({ claimId: claim.id })],
  };

  beforeEach(async () => {
    await openApp(`/events/${event.id}/edit`, seed);
    await pressButton('Delete event');
  });

  it('counts the claims and receipts that will be lost', async () => {
    expect(await screen.findByText(/its 2 claims and 1 receipt/)).toBeOnTheScreen();
  });

  it('says until when submitted receipts should be kept', async () => {
    expect(await screen.findByText(/until 8 Jan 2029/)).toBeOnTheScreen();
  });

  it('returns to the Events tab without the event', async () => {
    await pressButton('Delete');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});
