export const LONG_TITLE = '固态电池周会 and a very long title that has to be cut somewhere on a phone';
export const RIGHT_TO_LEFT_TITLE = 'اجتماع فريق الطاقة';
