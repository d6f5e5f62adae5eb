import { screen } from '@testing-library/react-native';

import { createMember } from '../support/admin';
import { listMessageTexts, seedHomily } from '../support/chatFixtures';
import { openRoom, RETRY_LABEL, submitText } from '../support/chatInteractions';
import { press, waitForTextRemoval } from '../support/interactions';

describe('acceptance check 11: a message in airplane mode', () => {
  it('fails, and is sent by a retry after reconnecting', async () => {
    const ana = await createMember();
    const roomId = await seedHomily([ana]);
    const { device } = await openRoom(roomId, ana);
    device.network.setOnline(false);
    await screen.findByText('You are offline');
    await submitText('Amen');
    await screen.findByText(RETRY_LABEL);

    device.network.setOnline(true);
    await waitForTextRemoval('You are offline');
    await press(RETRY_LABEL);

    expect(await screen.findByText('Sent')).toBeVisible();
    expect(await listMessageTexts(roomId)).toEqual(['Amen']);
  });
});
