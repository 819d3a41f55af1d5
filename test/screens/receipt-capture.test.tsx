import { act, screen } from 'expo-router/testing-library';

import { addReceipts, discardForm, listReceiptRows, pickFromLibrary } from '../claim-form';
import { fillField, pressButton, waitUntilAbsent } from '../controls';
import { openApp } from '../render-app';
import { listAllFileNames } from '../stored-files';
import { suspendCalls } from '../suspend-calls';

async function openFilledForm() {
  const services = await openApp('/claims/new');
  await fillField('Amount', '12');

  return services;
}

it('links to the system settings when the camera is denied', async () => {
  const services = await openFilledForm();
  services.imagePicker.takePhoto.mockResolvedValue({ outcome: 'denied' });

  await pressButton('Add receipt');
  await pressButton(/^Camera/);
  await pressButton('Open phone settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('explains a denied library permission', async () => {
  const services = await openFilledForm();
  services.imagePicker.pickFromLibrary.mockResolvedValue({ outcome: 'denied' });

  await pressButton('Add receipt');
  await pressButton(/^Library/);

  expect(await screen.findByText('Daysack can’t open your photos')).toBeOnTheScreen();
});

it('reports a picker that rejects', async () => {
  const services = await openFilledForm();
  services.imagePicker.takePhoto.mockRejectedValue(new Error('Write failed'));

  await pressButton('Add receipt');
  await pressButton(/^Camera/);

  expect(await screen.findByText('Receipt not added')).toBeOnTheScreen();
});

it('launches one picker for two presses', async () => {
  const services = await openFilledForm();
  suspendCalls(services.imagePicker.takePhoto);

  await pressButton('Add receipt');
  await pressButton(/^Camera/);
  await pressButton(/^Camera/);

  expect(services.imagePicker.takePhoto).toHaveBeenCalledTimes(1);
});

it('adds the other images when one is unreadable', async () => {
  const services = await openFilledForm();
  services.imageResizer.resizeImage.mockRejectedValueOnce(new Error('Decoding failed'));

  await addReceipts(services, 3);

  expect(screen.getByText('1 receipt not added')).toBeOnTheScreen();
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

describe('when the disk fills during an import', () => {
  let services;

  beforeEach(async () => {
    services = await openFilledForm();
    jest.spyOn(services.fileStore, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    jest
      .spyOn(services.fileStore, 'getFreeBytes')
      .mockResolvedValueOnce(1024 ** 3)
      .mockResolvedValue(0);
    await addReceipts(services);
  });

  it('says that the phone is out of space', () => {
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  it('keeps what was typed', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
  });

  it('leaves no file', () => {
    expect(listAllFileNames(services)).toEqual([]);
  });
});

it('limits the library selection to the remaining capacity', async () => {
  const services = await openFilledForm();
  await addReceipts(services, 3);

  await addReceipts(services);

  expect(services.imagePicker.pickFromLibrary).toHaveBeenLastCalledWith(7);
});

it('stores only ten of twelve picked images', async () => {
  const services = await openFilledForm();

  await addReceipts(services, 12);

  await screen.findByText('10 of 10');
  expect(listAllFileNames(services)).toHaveLength(10);
});

it('replaces Add receipt with the limit at ten receipts', async () => {
  const services = await openFilledForm();

  await addReceipts(services, 12);

  expect(await screen.findByText(/holds up to 10 receipts/)).toBeOnTheScreen();
  expect(screen.queryByText('Add receipt')).toBeNull();
});

it('saves an image that is still being resized when Save is pressed', async () => {
  const services = await openFilledForm();
  const resumeResize = suspendCalls(services.imageResizer.resizeImage);
  await pickFromLibrary(services);

  await pressButton('Save claim');
  await screen.findByRole('button', { name: 'Save claim', busy: true });
  await act(resumeResize);
  await waitUntilAbsent('Save claim');

  expect(await listReceiptRows(services)).toHaveLength(1);
});

it('leaves no file when the form is discarded during a resize', async () => {
  const services = await openFilledForm();
  const resumeResize = suspendCalls(services.imageResizer.resizeImage);
  await pickFromLibrary(services, 2);

  await discardForm();
  await act(resumeResize);

  expect(listAllFileNames(services)).toEqual([]);
});
