import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { events } from '@/lib/database/schema/events';

import { fillField, pressButton } from '../controls';
import { openApp } from '../render-app';
import { suspendCalls } from '../suspend-calls';

// Every form shares this behaviour, so it is tested once, on the event form.
async function openCompletedForm() {
  const services = await openApp('/events/new?countryCode=DE');
  await fillField('Name', 'Ex Sample');

  return services;
}

/** Emits the native event of Android's Back button, or of an iOS back swipe that was prevented. */
function emitSystemBack() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    fireEvent(screen.getByText('Save event'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
  }
}

afterEach(() => onlineManager.setOnline(true));

it('saves one record when Save is pressed twice during a slow write', async () => {
  const { database } = await openCompletedForm();
  const resumeStatements = suspendCalls(database.beforeStatement);
  const saveButton = screen.getByRole('button', { name: 'Save event' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('button', { name: 'Save event', busy: true });
  await act(resumeStatements);
  await screen.findByRole('heading', { name: 'Ex Sample' });

  expect(await database.$count(events)).toBe(1);
});

it('saves with no network', async () => {
  await openCompletedForm();
  onlineManager.setOnline(false);

  await pressButton('Save event');

  expect(await screen.findByRole('heading', { name: 'Ex Sample' })).toBeOnTheScreen();
});

it('does not wait for a connectivity check during a save', async () => {
  const { connectivity } = await openCompletedForm();
  suspendCalls(connectivity.isOffline);

  await pressButton('Save event');

  expect(await screen.findByRole('heading', { name: 'Ex Sample' })).toBeOnTheScreen();
});

it('saves what was typed on a second attempt after a failure', async () => {
  const { database } = await openCompletedForm();
  database.failStatements('insert into "events"');
  await pressButton('Save event');
  await screen.findByText('Couldn’t save');

  database.clearFailures();
  await pressButton('Save event');

  expect(await screen.findByRole('heading', { name: 'Ex Sample' })).toBeOnTheScreen();
});

it.each([
  ['the Close button', () => pressButton('Close')],
  ['the back swipe or Android’s Back', emitSystemBack],
])('asks before %s discards changes', async (_trigger, closeForm) => {
  await openCompletedForm();

  await closeForm();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps what was typed after Keep editing', async () => {
  await openCompletedForm();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ex Sample');
});

it('leaves without saving after Discard', async () => {
  await openCompletedForm();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

it('closes an unchanged form without asking', async () => {
  await openApp('/events/new');

  await pressButton('Close');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});
