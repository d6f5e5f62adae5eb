import type { Href } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building2 from 'lucide-react-native/icons/building-2';
import Church from 'lucide-react-native/icons/church';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Rss from 'lucide-react-native/icons/rss';
import UsersRound from 'lucide-react-native/icons/users-round';

import {
  SECTION_APPEARANCES,
  type SectionAppearance,
} from '@/features/content/presentation/sectionAppearances';

export const HOME_SECTIONS: (SectionAppearance & { href: Href })[] = [
  { ...SECTION_APPEARANCES.hope, href: '/hope' },
  { title: 'Friends Near', icon: MapPin, tone: 'primary', href: '/near' },
  { title: 'Talk', icon: MessagesSquare, tone: 'primary', href: '/talk' },
  { title: 'Write', icon: PenLine, tone: 'primary', href: '/write' },
  { title: 'Meet', icon: UsersRound, tone: 'primary', href: '/meet' },
  { title: 'NY/LA Churches', icon: Building2, tone: 'secondary', href: '/churches/featured' },
  { title: 'Church Directory', icon: Church, tone: 'secondary', href: '/churches' },
  { ...SECTION_APPEARANCES.seek, href: '/library/seek' },
  { ...SECTION_APPEARANCES.families, href: '/families' },
  { ...SECTION_APPEARANCES.listen, href: '/library/listen' },
  { ...SECTION_APPEARANCES.prayer, href: '/pray' },
  { title: 'Bible', icon: BookOpen, tone: 'warning', href: '/bible' },
  { ...SECTION_APPEARANCES.blogs, href: '/library/blogs' },
  { ...SECTION_APPEARANCES.watch, href: '/library/watch' },
  { ...SECTION_APPEARANCES.music, href: '/library/music' },
  { title: 'News feed', icon: Rss, tone: 'info', href: '/news' },
];
