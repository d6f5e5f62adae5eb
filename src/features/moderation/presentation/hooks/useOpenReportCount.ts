import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { countOpenReports, reportKeys } from '../../data/reportQueue.repository';

export function useOpenReportCount() {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: reportKeys.openCount,
    queryFn: () => countOpenReports(backend),
    staleTime: 0,
  });
  return { data, error, refetch };
}
