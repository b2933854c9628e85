export const MAX_MEMBER_COUNT = 2000;
export const MAX_COURT_COUNT = 40;
export const MAX_CLASS_COUNT = 30;
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 200;
