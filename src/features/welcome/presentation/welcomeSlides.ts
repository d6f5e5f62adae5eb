import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { IconComponent } from '@/components/Icon';

export interface WelcomeSlide {
  title: string;
  message: string;
  /** Without one, the center is the mark. */
  centerIcon?: IconComponent;
  /** Clockwise from the top left. */
  cornerIcons: IconComponent[];
}

export const WELCOME_SLIDES: WelcomeSlide[] = [
  {
    title: 'You don’t walk alone',
    message:
      'Emmaus is a free home for LGBTQ Catholics and Christians: hope, prayer and company, wherever you are on the road.',
    cornerIcons: [Sunrise, BookOpen, Flame, Compass],
  },
  {
    title: 'Find your people',
    message:
      'Look for a church that welcomes you, join a conversation, or meet friends nearby. Go at your own pace.',
    centerIcon: HeartHandshake,
    cornerIcons: [PenLine, Church, MessagesSquare, MapPin],
  },
  {
    title: 'Your story is yours',
    message:
      'Read without an account. Your location stays off until you turn it on, and a PIN keeps others out if you share this phone.',
    centerIcon: ShieldCheck,
    cornerIcons: [KeyRound, EyeOff, MapPinOff, LockKeyhole],
  },
];
