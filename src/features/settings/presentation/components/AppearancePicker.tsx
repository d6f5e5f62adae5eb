import type { Option } from '@/components/option.types';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { updateSettings, useSettingsStore, type Settings } from '@/store/settings.store';

const APPEARANCE_OPTIONS: Option<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearancePicker() {
  const currentAppearance = useSettingsStore((settings) => settings.appearance);
  return (
    <>
      <SectionTitle>Appearance</SectionTitle>
      <SegmentedPicker
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={currentAppearance}
        onChange={(appearance) => updateSettings({ appearance }).catch(showErrorToast)}
      />
    </>
  );
}
