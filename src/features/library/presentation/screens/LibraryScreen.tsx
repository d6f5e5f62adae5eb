import type { ResourceSection } from '@emmaus/contracts/curated/contentItem';

import { Screen } from '@/components/screen/Screen';
import { SECTION_APPEARANCES } from '@/features/content/presentation/sectionAppearances';

import { ResourceList } from '../components/ResourceList';
import { SECTION_TEXTS } from '../resourceAppearance';

export function LibraryScreen({ section }: { section: ResourceSection }) {
  return (
    <Screen title={SECTION_APPEARANCES[section].title} subtitle={SECTION_TEXTS[section].subtitle}>
      <ResourceList key={section} section={section} />
    </Screen>
  );
}
