import { formatDistance } from '@emmaus/contracts/geo';

import { Badge } from '@/components/Badge';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useHasLargeText } from '@/components/useHasLargeText';

/** With large text the distance moves into the subtitle, where it leaves the title its width. */
export function DistanceRow({
  distanceKm,
  subtitle,
  ...rowProps
}: ListRowProps & { distanceKm: number }) {
  const distance = formatDistance(distanceKm);
  return useHasLargeText() ? (
    <ListRow
      {...rowProps}
      subtitle={[distance, subtitle].filter(Boolean).join(' · ')}
      subtitleLineLimit={2}
    />
  ) : (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      subtitleLineLimit={1}
      trailing={<Badge label={distance} tone="primary" />}
    />
  );
}
