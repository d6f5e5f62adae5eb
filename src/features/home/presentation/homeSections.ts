import type { Href } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building2 from 'lucide-react-native/icons/building-2';
import Church from 'lucide-react-native/icons/church';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Rss from 'lucide-react-native/icons/rss';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { IconComponent } from '@/components/Icon';
import type { Tone } from '@/theme';

interface HomeSection {
  label: string;
  icon: IconComponent;
  tone: Tone;
  href: Href;
}

export const HOME_SECTIONS: HomeSection[] = [
  { label: 'Words of Hope', icon: Sunrise, tone: 'warning', href: '/hope' },
  { label: 'Friends Near', icon: MapPin, tone: 'primary', href: '/near' },
  { label: 'Talk', icon: MessagesSquare, tone: 'primary', href: '/talk' },
  { label: 'Write', icon: PenLine, tone: 'primary', href: '/write' },
  { label: 'Meet', icon: UsersRound, tone: 'primary', href: '/meet' },
  { label: 'NY/LA Churches', icon: Building2, tone: 'secondary', href: '/churches/featured' },
  { label: 'Church Directory', icon: Church, tone: 'secondary', href: '/churches' },
  { label: 'Seek', icon: Compass, tone: 'success', href: '/library/seek' },
  { label: 'Families', icon: HeartHandshake, tone: 'success', href: '/families' },
  { label: 'Listen', icon: Headphones, tone: 'info', href: '/library/listen' },
  { label: 'Pray', icon: Flame, tone: 'warning', href: '/pray' },
  { label: 'Bible', icon: BookOpen, tone: 'warning', href: '/bible' },
  { label: 'Blogs', icon: Newspaper, tone: 'info', href: '/library/blogs' },
  { label: 'Watch', icon: CirclePlay, tone: 'info', href: '/library/watch' },
  { label: 'Music', icon: Music, tone: 'info', href: '/library/music' },
  { label: 'News feed', icon: Rss, tone: 'info', href: '/news' },
];
