import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildJourney, buildVehicle } from '@dev/seed/factories';

import { fillField, pressButton } from '../controls';
import { renderApp } from '../render-app';
import { createTestServices } from '../services';
import { suspendCalls } from '../suspend-calls';

const PATH = '/mileage/export?taxYear=2025-26';

function createServices(journeyOverrides = {}) {
  return createTestServices({
    vehicles: [buildVehicle({ id: 'car' })],
    journeys: [buildJourney({ vehicleId: 'car', date: '2025-06-02', ...journeyOverrides })],
  });
}

function suspendPrinting({ pdfPrinter }) {
  return suspendCalls(jest.spyOn(pdfPrinter, 'printPdf'));
}

it.each([
  [/^PDF log/, '/Mileage-log-2025-26.pdf', 'application/pdf'],
  [/^CSV spreadsheet/, '/Mileage-log-2025-26.csv', 'text/csv'],
  [/^Text summary/, '/Mileage-summary-2025-26.txt', 'text/plain'],
])('shares %s as %s', async (buttonName, expectedName, expectedMimeType) => {
  const services = await createServices();
  await renderApp(PATH, services);

  await pressButton(buttonName);

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.stringContaining(expectedName),
      expectedMimeType,
    ),
  );
});

it('shares one file after a double press', async () => {
  const services = await createServices();
  const resumePrinting = suspendPrinting(services);
  await renderApp(PATH, services);
  const button = await screen.findByRole('button', { name: /^PDF log/ });

  fireEvent.press(button);
  fireEvent.press(button);
  await act(resumePrinting);

  expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it('marks the pressed format as busy while its file is created', async () => {
  const services = await createServices();
  suspendPrinting(services);
  await renderApp(PATH, services);

  await pressButton(/^PDF log/);

  expect(await screen.findByRole('button', { name: /^PDF log/, busy: true })).toBeOnTheScreen();
});

it('does not open the share sheet after the user has left', async () => {
  const services = await createServices();
  const resumePrinting = suspendPrinting(services);
  await renderApp(PATH, services);
  await pressButton(/^PDF log/);

  await pressButton('Back');
  await act(resumePrinting);

  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('reports a file that cannot be created', async () => {
  const services = await createServices();
  services.pdfPrinter.printPdf = jest.fn().mockRejectedValue(new Error('ENOSPC'));
  await renderApp(PATH, services);

  await pressButton(/^PDF log/);

  expect(await screen.findByText('Couldn’t make the file')).toBeOnTheScreen();
});

it('reports a share sheet that fails to open', async () => {
  const services = await createServices();
  services.shareSheet.shareFile.mockRejectedValue(new Error('No activity'));
  await renderApp(PATH, services);

  await pressButton(/^CSV/);

  expect(await screen.findByText('Couldn’t share the file')).toBeOnTheScreen();
});

it('shows the log as complete once a missing postcode is added', async () => {
  await renderApp(PATH, await createServices({ endPostcode: null }));

  await pressButton(/No end postcode/);
  await fillField('End postcode', 'ox183lx');
  await pressButton('Save journey');

  expect(await screen.findByText(/^Every journey has/)).toBeOnTheScreen();
});

it('offers nothing to share for a year without journeys', async () => {
  await renderApp('/mileage/export?taxYear=2024-25', await createServices());

  expect(await screen.findByText(/no journeys from 6 Apr 2024 to 5 Apr 2025/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(PDF|CSV|Text)/ })).toBeNull();
});

it('shows the current tax year for an invalid taxYear parameter', async () => {
  await renderApp('/mileage/export?taxYear=1999', await createServices());

  expect(await screen.findByRole('heading', { name: 'Export 2026-27' })).toBeOnTheScreen();
});
