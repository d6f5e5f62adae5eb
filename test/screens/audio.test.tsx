import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { use, type ReactNode } from 'react';

import { BottomAccessoryContext } from '@/components/screen/BottomAccessoryContext';
import { isAudioItem } from '@/features/audio/domain/playback';
import { usePlayer } from '@/features/audio/presentation/hooks/usePlayer';
import { PlaybackProvider } from '@/features/audio/presentation/PlaybackProvider';
import type { Services } from '@/services/services.types';
import { ServicesContext } from '@/services/ServicesContext';

import { LAUNCH_CONTENT } from '../../content/launchContent';
import { createMember } from '../support/admin';
import { createFakeAudio } from '../support/fakes/fakeAudio';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function playSong() {
  const { device } = await renderApp('/library/music');
  await press('Amazing Grace');
  act(() => device.audio.emitStatus({ positionSeconds: 10 }));
  return device.audio;
}

async function playRadio() {
  const { device } = await renderApp('/library/listen');
  await press('Vatican Radio in English');
  act(() => device.audio.emitStatus({ isLive: true, positionSeconds: 10, durationSeconds: 0 }));
  return device.audio;
}

async function openPlayer() {
  await press(/^Open the player/);
  await screen.findByText('Now playing');
}

describe('the mini player', () => {
  it('shows buffering until the audio starts', async () => {
    await renderApp('/library/music');

    await press('Amazing Grace');

    expect(await screen.findByText('Buffering…')).toBeVisible();
  });

  it('stays on another screen, with the license credit', async () => {
    await playSong();

    await press('Back');

    await screen.findByText('Today’s word of hope');
    expect(screen.getByText('Kevin MacLeod (incompetech.com), CC BY 3.0')).toBeVisible();
  });

  it('pauses and resumes the same playback', async () => {
    const { playbacks } = await playSong();

    await press('Pause');
    await press('Play');

    expect(playbacks[0]?.pause).toHaveBeenCalledTimes(1);
    expect(playbacks[0]?.play).toHaveBeenCalledTimes(1);
  });

  it('follows a pause from the lock screen', async () => {
    const audio = await playSong();

    act(() => audio.emitStatus({ state: 'paused' }));

    expect(screen.getByLabelText('Play')).toBeVisible();
  });

  it('retries a failed recording from its last position', async () => {
    const audio = await playSong();
    act(() => audio.emitStatus({ state: 'failed' }));

    await press('Try again');

    expect(audio.playbacks.map(({ startSeconds }) => startSeconds)).toEqual([0, 10]);
  });

  it('reconnects when a live stream is resumed', async () => {
    const { playbacks } = await playRadio();

    await press('Pause');
    await press('Play');

    expect(playbacks.map(({ release }) => release.mock.calls.length)).toEqual([1, 0]);
  });

  it('releases the playback when it is closed', async () => {
    const { playbacks } = await playSong();

    await press('Close the player');

    expect(playbacks[0]?.release).toHaveBeenCalledTimes(1);
  });

  it('closes at sign-out', async () => {
    const { backend, device } = await renderApp('/', { member: await createMember() });
    await screen.findByText(/, Ana$/);
    await press('Music');
    await press('Amazing Grace');

    await signOut(backend.auth);

    await waitFor(() => expect(device.audio.playbacks[0]?.release).toHaveBeenCalledTimes(1));
  });

  it('does not open while offline', async () => {
    const { device } = await renderApp('/library/music');
    act(() => device.network.setOnline(false));

    await press('Amazing Grace');

    await screen.findByText('Needs connection');
    expect(device.audio.playbacks).toEqual([]);
  });

  it('does not re-render a screen as the position changes', () => {
    const audio = createFakeAudio();
    const services: Partial<Services> = { audio };
    const wrapper = ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services as Services}>
        <PlaybackProvider>{children}</PlaybackProvider>
      </ServicesContext>
    );
    const onRender = jest.fn();
    const { result } = renderHook(
      () => {
        onRender(use(BottomAccessoryContext));
        return usePlayer((player) => player.togglePlayback);
      },
      { wrapper },
    );
    act(() => result.current(LAUNCH_CONTENT.contentItems.find(isAudioItem)!));
    onRender.mockClear();

    act(() => audio.emitStatus({ positionSeconds: 1 }));

    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('the full player', () => {
  it('seeks to where the slider is released', async () => {
    const { playbacks } = await playSong();
    await openPlayer();

    fireEvent(
      screen.getByTestId('seek-slider', { includeHiddenElements: true }),
      'slidingComplete',
      95,
    );

    expect(playbacks[0]?.seekTo.mock.calls).toEqual([[95]]);
  });

  it('seeks when a screen reader adjusts the position', async () => {
    const { playbacks } = await playSong();
    await openPlayer();

    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(playbacks[0]?.seekTo.mock.calls).toEqual([[25]]);
  });

  it('does not rewind past the start', async () => {
    const { playbacks } = await playSong();
    await openPlayer();

    await press('Rewind 15 seconds');

    expect(playbacks[0]?.seekTo.mock.calls).toEqual([[0]]);
  });

  it('offers no seeking in a live stream', async () => {
    await playRadio();

    await openPlayer();

    expect(screen.getByText('Live')).toBeVisible();
    expect(screen.queryByLabelText(/Position|15 seconds/)).toBeNull();
  });
});
