import { waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { buildReaderSettings } from '@dev/seed/factories';

import { pressButton } from '../controls';
import { stubPickedImages } from '../pickers';
import { openApp } from '../render-app';

function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo);

  return [
    ...announceForAccessibility.mock.calls,
    ...announceForAccessibilityWithOptions.mock.calls,
  ].map(([text]) => text);
}

it('announces the total of a trial reading', async () => {
  const seed = { readerSettings: [buildReaderSettings()], apiKey: 'stored-key' };
  await stubPickedImages(await openApp('/ai-reading', seed));

  await pressButton('Try with a receipt');

  await waitFor(() => expect(listAnnouncements()).toContain('The total was read as £18.40.'));
});
