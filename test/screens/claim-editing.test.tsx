import { screen } from 'expo-router/testing-library';

import { buildClaim, buildEvent, buildReceipt } from '@dev/seed/factories';

import { listClaimRows, saveClaim } from '../claim-form';
import { fillField, pickOption, pressButton } from '../controls';
import { NOW } from '../fixed-clock';
import { openApp } from '../render-app';
import { listAllFileNames } from '../stored-files';

const event = buildEvent({ id: 'event', claimLimitPence: 10000 });
const claim = buildClaim({ eventId: 'event', date: '2027-01-02', status: 'submitted' });
const receipt = buildReceipt({ claimId: claim.id, fileName: 'lunch.jpg' });

function openClaim() {
  return openApp(`/claims/${claim.id}`, {
    events: [event],
    claims: [claim],
    receipts: [receipt],
  });
}

describe('a submitted claim', () => {
  it('shows its stamp', async () => {
    await openClaim();

    expect(await screen.findByText('Submitted 2 Jan')).toBeOnTheScreen();
  });

  it('says that its date is outside its event', async () => {
    await openClaim();

    expect(await screen.findByText('This date is outside the event')).toBeOnTheScreen();
  });

  it('is counted once, at its edited amount, in what will be left', async () => {
    await openClaim();

    await fillField('Amount', '30');

    expect(await screen.findByLabelText('Left for this event: £510.00')).toBeOnTheScreen();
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
