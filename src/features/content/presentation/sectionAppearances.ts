import type { ContentSection } from '@emmaus/contracts/curated/contentItem';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { IconComponent } from '@/components/Icon';
import type { Tone } from '@/theme';

export interface SectionAppearance {
  title: string;
  icon: IconComponent;
  tone: Tone;
}

export const SECTION_APPEARANCES: Record<ContentSection, SectionAppearance> = {
  hope: { title: 'Words of Hope', icon: Sunrise, tone: 'warning' },
  prayer: { title: 'Pray', icon: Flame, tone: 'warning' },
  seek: { title: 'Seek', icon: Compass, tone: 'success' },
  families: { title: 'Families', icon: HeartHandshake, tone: 'success' },
  listen: { title: 'Listen', icon: Headphones, tone: 'info' },
  blogs: { title: 'Blogs', icon: Newspaper, tone: 'info' },
  watch: { title: 'Watch', icon: CirclePlay, tone: 'info' },
  music: { title: 'Music', icon: Music, tone: 'info' },
};
