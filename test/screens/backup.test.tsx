import { screen } from 'expo-router/testing-library';

import { createPopulatedServices } from '../backup/operations';
import { pressButton } from '../controls';
import { renderApp } from '../render-app';

it('says that the file is not encrypted', async () => {
  await renderApp('/backup', await createPopulatedServices());

  expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
});

it('counts what the backup will hold', async () => {
  await renderApp('/backup', await createPopulatedServices());

  expect(await screen.findByLabelText('Claims: 2')).toBeOnTheScreen();
});

it('shows the current stage', async () => {
  const services = await createPopulatedServices();
  jest.spyOn(services.archiver, 'zipDirectory').mockReturnValue(new Promise(() => {}));
  await renderApp('/backup', services);

  await pressButton('Export backup');

  expect(await screen.findByLabelText('Packing the file, step 3 of 3')).toBeOnTheScreen();
});

it('reports an image that was already missing', async () => {
  await renderApp('/backup', await createPopulatedServices({ missingFileNames: ['first.jpg'] }));

  await pressButton('Export backup');

  expect(await screen.findByText('1 receipt image was already missing')).toBeOnTheScreen();
});

it('reports a failed export without its raw error', async () => {
  const services = await createPopulatedServices();
  jest.spyOn(services.archiver, 'zipDirectory').mockRejectedValue(new Error('ERR_ZIP'));
  await renderApp('/backup', services);

  await pressButton('Export backup');

  expect(await screen.findByText('Couldn’t export the backup')).toBeOnTheScreen();
  expect(screen.queryByText(/ERR_ZIP/)).toBeNull();
});
