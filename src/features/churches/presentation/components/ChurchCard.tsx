import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';

import { TouchableCard } from '@/components/Card';
import { Note } from '@/components/Note';

import { ChurchSummary, type ChurchSummaryProps } from './ChurchSummary';
import { openChurch } from '../churchLinks';

export const ChurchCard = memo(function ChurchCard({ church, origin }: ChurchSummaryProps) {
  return (
    <TouchableCard label={null} onPress={() => openChurch(church)}>
      <ChurchSummary church={church} origin={origin} />
      {church.serviceTimes && <Note icon={Clock}>{church.serviceTimes}</Note>}
    </TouchableCard>
  );
});
