import type { ResourceSection } from '@emmaus/contracts/curated/contentItem';

import { Screen } from '@/components/screen/Screen';

import { ResourceList } from '../components/ResourceList';
import { SECTION_TEXTS } from '../resourceAppearance';

export function LibraryScreen({ section }: { section: ResourceSection }) {
  const { title, subtitle } = SECTION_TEXTS[section];
  return (
    <Screen title={title} subtitle={subtitle}>
      <ResourceList key={section} section={section} />
    </Screen>
  );
}
