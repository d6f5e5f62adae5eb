import type { LinkType, ResourceSection } from '@emmaus/contracts/curated/contentItem';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Globe from 'lucide-react-native/icons/globe';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Radio from 'lucide-react-native/icons/radio';

import type { IconComponent } from '@/components/Icon';
import type { Tone } from '@/theme';

export const SECTION_TEXTS: Record<ResourceSection, { subtitle: string; searchLabel: string }> = {
  seek: { subtitle: 'Groups that walk with you', searchLabel: 'Search groups' },
  families: { subtitle: 'Support at home', searchLabel: 'Search resources' },
  listen: { subtitle: 'Radio and podcasts', searchLabel: 'Search audio' },
  blogs: { subtitle: 'News and reflection', searchLabel: 'Search blogs' },
  watch: { subtitle: 'Films and talks', searchLabel: 'Search videos' },
  music: { subtitle: 'Songs from many places', searchLabel: 'Search music' },
};

export const LINK_TYPE_APPEARANCES: Record<
  LinkType,
  { label: string; icon: IconComponent; tone: Tone }
> = {
  article: { label: 'Article', icon: Newspaper, tone: 'info' },
  website: { label: 'Website', icon: Globe, tone: 'success' },
  book: { label: 'Book', icon: BookOpen, tone: 'warning' },
  radio: { label: 'Radio', icon: Radio, tone: 'primary' },
  podcast: { label: 'Podcast', icon: Mic, tone: 'info' },
  video: { label: 'Video', icon: CirclePlay, tone: 'info' },
  film: { label: 'Film', icon: Clapperboard, tone: 'secondary' },
  song: { label: 'Song', icon: Music, tone: 'info' },
};
