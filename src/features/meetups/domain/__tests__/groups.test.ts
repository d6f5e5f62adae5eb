import { LAUNCH_CONTENT } from '../../../../../content/launchContent';
import { formatNextMeeting, searchGroups, sortGroups } from '../groups';

const GROUPS = LAUNCH_CONTENT.meetupGroups;
const MEETING = { nextMeetingAt: Date.parse('2027-03-14T23:00Z'), timeZone: 'America/Chicago' };

describe('formatNextMeeting', () => {
  it('uses the time zone of the group', () => {
    expect(formatNextMeeting(MEETING, Date.parse('2027-03-10'))).toMatch(
      /^Sun, Mar 14, 6:00\sPM CDT$/,
    );
  });

  it('returns null for a past meeting', () => {
    expect(formatNextMeeting(MEETING, Date.parse('2027-03-15'))).toBeNull();
  });
});

describe('searchGroups', () => {
  it.each([
    ['a city without its accent', 'munster', 'queergemeinde-muenster'],
    ['a country', 'ireland', 'amach-le-dia'],
  ])('matches %s', (_title, query, expectedId) => {
    expect(searchGroups(GROUPS, query).map(({ id }) => id)).toEqual([expectedId]);
  });
});

describe('sortGroups', () => {
  it('sorts by name without a position', () => {
    expect(sortGroups(GROUPS, null)[0]?.name).toBe('Acceptance Perth');
  });

  it('sorts by distance from a position', () => {
    expect(sortGroups(GROUPS, { lat: 41.9, lng: 12.5 })[0]?.city).toBe('Florence');
  });
});
