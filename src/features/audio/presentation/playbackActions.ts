import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { IconComponent } from '@/components/Icon';
import type { PlaybackState } from '@/services/audio/audio.types';

interface PlaybackAction {
  label: string;
  icon: IconComponent;
  isFilled: boolean;
}

/** What the play button offers in each state. */
export const PLAYBACK_ACTIONS: Record<PlaybackState, PlaybackAction> = {
  buffering: { label: 'Pause', icon: Pause, isFilled: true },
  playing: { label: 'Pause', icon: Pause, isFilled: true },
  paused: { label: 'Play', icon: Play, isFilled: true },
  failed: { label: 'Try again', icon: RotateCw, isFilled: false },
};
