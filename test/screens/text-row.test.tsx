import { screen } from 'expo-router/testing-library';

import { fillField } from '../controls';
import { openApp } from '../render-app';

it('wraps free text and closes the keyboard on Return', async () => {
  await openApp('/events/new');

  const input = await screen.findByLabelText('Name');

  expect(input.props).toMatchObject({ multiline: true, submitBehavior: 'blurAndSubmit' });
});

it.each([
  ['Daily rate', '/events/new'],
  ['Endpoint', '/ai-reading'],
  ['API key', '/ai-reading'],
])('keeps %s on one line', async (label, path) => {
  await openApp(path);

  expect(await screen.findByLabelText(label)).not.toHaveProp('multiline');
});

it.each(['\n', '\r\n', '\n\n'])('replaces a pasted %j with one space', async (lineBreak) => {
  await openApp('/events/new');

  await fillField('Name', `Range${lineBreak}week`);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Range week');
});
