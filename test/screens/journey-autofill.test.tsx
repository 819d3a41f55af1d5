import { screen } from 'expo-router/testing-library';

import { fillField, pickOption, pressButton } from '../controls';
import { openApp } from '../render-app';
import { renderMileage } from '../render-mileage';

async function selectKnownRoute() {
  await pressButton('From Tidworth, SP9 7AB');
  await pressButton('To Brize Norton, OX18 3LX');
}

describe('locations and miles', () => {
  it('fills the postcode of a suggested location', async () => {
    await renderMileage('/journeys/new', [{}]);
    await fillField('From', 'bri');

    await pressButton('From Brize Norton, OX18 3LX');

    expect(screen.getByLabelText('From')).toHaveDisplayValue('Brize Norton');
    expect(screen.getByLabelText('Start postcode')).toHaveDisplayValue('OX18 3LX');
  });

  it('clears a suggested postcode when its location is replaced', async () => {
    await renderMileage('/journeys/new', [{}]);
    await selectKnownRoute();

    await fillField('To', 'Catterick');

    expect(screen.getByLabelText('End postcode')).toHaveDisplayValue('');
  });

  it('keeps a typed postcode when its location is edited', async () => {
    await renderMileage('/journeys/new');
    await fillField('End postcode', 'DL9 3PS');

    await fillField('To', 'Catterick');

    expect(screen.getByLabelText('End postcode')).toHaveDisplayValue('DL9 3PS');
  });

  it('fills the miles of the latest journey on a known route', async () => {
    await renderMileage('/journeys/new', [
      { date: '2027-01-02', distanceTenthsOfMile: 455 },
      { date: '2027-01-01', distanceTenthsOfMile: 440 },
    ]);

    await selectKnownRoute();

    expect(screen.getByLabelText('Miles')).toHaveDisplayValue('45.5');
  });

  it('keeps miles that the user typed', async () => {
    await renderMileage('/journeys/new', [{}]);
    await fillField('Miles', '50');

    await selectKnownRoute();

    expect(screen.getByLabelText('Miles')).toHaveDisplayValue('50');
  });

  it('clears filled miles when the route becomes unknown', async () => {
    await renderMileage('/journeys/new', [{}]);
    await selectKnownRoute();

    await fillField('To', 'Catterick');

    expect(screen.getByLabelText('Miles')).toHaveDisplayValue('');
  });

  it('keeps saved miles and postcodes when a location is corrected', async () => {
    await renderMileage('/journeys/saved', [{ id: 'saved' }]);

    await fillField('To', 'RAF Brize Norton');

    expect(screen.getByLabelText('Miles')).toHaveDisplayValue('44.0');
    expect(screen.getByLabelText('End postcode')).toHaveDisplayValue('OX18 3LX');
  });
});

describe('vehicle and MMA rate', () => {
  it('starts from the last vehicle used and its default rate', async () => {
    await renderMileage('/journeys/new', [{ vehicleId: 'motorcycle' }]);

    expect(await screen.findByLabelText('Vehicle: Triumph')).toBeOnTheScreen();
    expect(screen.getByLabelText('MMA per mile')).toHaveDisplayValue('24p');
  });

  it('changes a default rate with the vehicle', async () => {
    await renderMileage('/journeys/new');

    await pickOption('Vehicle', 'Triumph');

    expect(screen.getByLabelText('MMA per mile')).toHaveDisplayValue('24p');
  });

  it('keeps a typed rate when the vehicle changes', async () => {
    await renderMileage('/journeys/new');
    await fillField('MMA per mile', '0');

    await pickOption('Vehicle', 'Triumph');

    expect(screen.getByLabelText('MMA per mile')).toHaveDisplayValue('0');
  });
});

describe('after a vehicle is added from the form', () => {
  beforeEach(async () => {
    await openApp('/journeys/new');
    await fillField('Purpose', 'Range day');

    await pressButton('Vehicle: Add vehicle');
    await fillField('Name', 'Fiesta');
    await fillField('Registration', 'ab12 cde');
    await pressButton('Save vehicle');
  });

  it('selects that vehicle', async () => {
    expect(await screen.findByLabelText('Vehicle: Fiesta')).toBeOnTheScreen();
  });

  it('keeps what was typed', async () => {
    expect(await screen.findByLabelText('Purpose')).toHaveDisplayValue('Range day');
  });
});
