import { MINUTE_MS } from '@emmaus/contracts/time';

import { confirmDeletion, disableSharing, isRefreshDue, type SharingState } from '../sharingState';

const SHARED_STATE: SharingState = {
  isEnabled: true,
  rowState: 'present',
  lastUpload: { position: { lat: 40.75, lng: -73.99 }, time: 0 },
};

describe('disableSharing', () => {
  it('marks an uploaded row for deletion and forgets its position', () => {
    expect(disableSharing(SHARED_STATE)).toEqual({
      isEnabled: false,
      rowState: 'deleting',
      lastUpload: null,
    });
  });

  it('has nothing to delete before the first upload', () => {
    expect(disableSharing({ ...SHARED_STATE, rowState: 'absent' }).rowState).toBe('absent');
  });
});

describe('confirmDeletion', () => {
  it('keeps a row that was uploaded after the deletion was sent', () => {
    expect(confirmDeletion(SHARED_STATE)).toEqual(SHARED_STATE);
  });
});

describe('isRefreshDue', () => {
  it.each([
    ['false just before 15 minutes', 15 * MINUTE_MS - 1, false],
    ['true at 15 minutes', 15 * MINUTE_MS, true],
    ['true after the clock was set back an hour', -60 * MINUTE_MS, true],
  ])('is %s', (_title, now, expected) => {
    expect(isRefreshDue(0, now)).toBe(expected);
  });
});
