import { useState } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { ResourceList } from '@/features/library/presentation/components/ResourceList';

import { ProgressView } from '../components/ProgressView';
import { useInitiativesRefresh } from '../hooks/useRegionProgress';

const VIEW_OPTIONS = [
  { value: 'progress', label: 'Progress map' },
  { value: 'resources', label: 'Resources' },
] as const;

export function FamiliesScreen() {
  const [view, setView] = useState<'progress' | 'resources'>('progress');
  const refreshInitiatives = useInitiativesRefresh();
  const viewPicker = (
    <SegmentedPicker label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
  );

  return (
    <Screen title="Families">
      {view === 'resources' ? (
        <ResourceList section="families" header={viewPicker} />
      ) : (
        <ScreenScrollView onRefresh={refreshInitiatives}>
          {viewPicker}
          <ProgressView />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
