export const DELETED_MEMBER_NAME = 'Deleted member';

/** The same for a blocked, a suspended and a deleted member, so that it discloses none of them. */
export const UNAVAILABLE_MEMBER_NAME = 'Unavailable member';
