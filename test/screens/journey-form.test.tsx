import { fireEvent, screen } from 'expo-router/testing-library';

import { fillField, pickDay, pressButton } from '../controls';
import { renderMileage } from '../render-mileage';

const SAVED_JOURNEY_PATH = '/journeys/saved';

async function fillRequiredFields() {
  await fillField('Purpose', 'Range day');
  await fillField('From', 'Blandford');
  await fillField('To', 'Bovington');
  await fillField('Miles', '16');
}

function enableReturnJourney() {
  fireEvent.press(screen.getByRole('switch', { name: 'Add return journey' }));
}

describe('a new journey', () => {
  it('is saved as a draft for today, without postcodes', async () => {
    const { listSavedJourneys } = await renderMileage('/journeys/new');
    await fillRequiredFields();

    await pressButton('Save journey');

    expect(await listSavedJourneys()).toMatchObject([
      { date: '2027-01-08', status: 'draft', startPostcode: null, distanceTenthsOfMile: 160 },
    ]);
  });

  it('shows the payment as the miles are typed', async () => {
    await renderMileage('/journeys/new');

    await fillField('Miles', '12,5');

    expect(screen.getByText('£3.25')).toBeOnTheScreen();
    expect(screen.getByText('13 miles × 25p, paid to the nearest mile')).toBeOnTheScreen();
  });

  it('is not saved with 0 miles', async () => {
    const { listSavedJourneys } = await renderMileage('/journeys/new');
    await fillRequiredFields();
    await fillField('Miles', '0');

    await pressButton('Save journey');

    expect(await screen.findByText('Enter more than 0 miles')).toBeOnTheScreen();
    expect(await listSavedJourneys()).toEqual([]);
  });

  it('keeps what was typed after a failed save', async () => {
    const { database } = await renderMileage('/journeys/new');
    await fillRequiredFields();
    database.failStatements('insert into "journeys"');

    await pressButton('Save journey');

    expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Range day');
  });

  it('is saved with its return on a later date', async () => {
    const { listSavedJourneys } = await renderMileage('/journeys/new');
    await fillRequiredFields();

    enableReturnJourney();
    await pickDay('Return date', '12 January 2027');
    await pressButton('Save journey');

    expect(await listSavedJourneys()).toMatchObject([
      { date: '2027-01-08', fromLocation: 'Blandford', toLocation: 'Bovington' },
      { date: '2027-01-12', fromLocation: 'Bovington', toLocation: 'Blandford' },
    ]);
  });

  it('moves a same-day return with the outward date', async () => {
    await renderMileage('/journeys/new');
    await screen.findByLabelText('Purpose');
    enableReturnJourney();

    await pickDay('Date', '4 January 2027');

    expect(screen.getByLabelText('Return date: Mon 4 Jan 2027')).toBeOnTheScreen();
  });
});

describe('a saved journey', () => {
  it('returns to the screen that opened it, which shows the edit', async () => {
    await renderMileage('/events/event', [{ eventId: 'event' }]);
    await pressButton(/^Tidworth to Brize Norton/);

    await fillField('Miles', '45.5');
    await pressButton('Save journey');

    expect(await screen.findByText('45.5 mi')).toBeOnTheScreen();
    expect(screen).toHavePathname('/events/event');
  });

  it('selects the tax year into which it is moved', async () => {
    await renderMileage('/mileage', [{ date: '2026-04-06' }]);
    await pressButton(/^Tidworth to Brize Norton/);

    await pickDay('Date', '5 April 2026');
    await pressButton('Save journey');

    expect(await screen.findByLabelText('Tax year: 2025-26')).toBeOnTheScreen();
  });

  it('can revert from paid only to draft', async () => {
    await renderMileage(SAVED_JOURNEY_PATH, [{ id: 'saved', status: 'paid' }]);

    await pressButton('Status: Paid');

    expect(screen.getByRole('radio', { name: 'Revert to draft' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Submitted' })).toBeNull();
  });

  it('is deleted after confirmation', async () => {
    await renderMileage('/mileage', [{}]);
    await pressButton(/^Tidworth to Brize Norton/);

    await pressButton('Delete journey');
    await pressButton('Delete');

    expect(await screen.findByText('No journeys logged')).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    const { database } = await renderMileage(SAVED_JOURNEY_PATH, [{ id: 'saved' }]);
    database.failStatements('delete from "journeys"');

    await pressButton('Delete journey');
    await pressButton('Delete');

    expect(await screen.findByText(/^Couldn’t delete this journey/)).toBeOnTheScreen();
  });

  it.each([
    ['Repeat', { date: '2027-01-08', toLocation: 'Brize Norton', eventId: null }],
    [
      'Add return journey',
      { date: '2027-01-05', toLocation: 'Tidworth', endPostcode: 'SP9 7AB', eventId: 'event' },
    ],
  ])('is copied to a new draft by "%s"', async (buttonName, expected) => {
    const journey = { id: 'saved', status: 'paid', eventId: 'event' };
    const { listSavedJourneys } = await renderMileage(SAVED_JOURNEY_PATH, [journey]);

    await pressButton(buttonName);
    await pressButton('Save journey');

    expect(await listSavedJourneys()).toMatchObject([
      journey,
      { ...expected, status: 'draft', distanceTenthsOfMile: 440 },
    ]);
  });

  it('asks before Repeat discards an edit', async () => {
    await renderMileage(SAVED_JOURNEY_PATH, [{ id: 'saved' }]);
    await fillField('Purpose', 'Briefing');

    await pressButton('Repeat');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
