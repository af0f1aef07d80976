export const NOT_ENOUGH_DATA = 'Not enough data';
export const NOTHING_DELETED = 'Nothing has been deleted.';
export const DELETE_ALL = 'Delete all data';
export const MORNING_REPORT = 'Morning report';
export const LEFT_OUT = 'Left out of your patterns';
