import type { SharingService } from '@/services/sharing/sharing.types';

export function createFakeSharing(): jest.Mocked<SharingService> {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareViewImage: jest.fn().mockResolvedValue(undefined),
    shareJsonFile: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
  };
}
