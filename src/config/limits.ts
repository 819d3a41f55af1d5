export const MAX_AMOUNT_PENCE = 10_000_000;

export const MAX_EVENT_NAME_LENGTH = 60;
export const MAX_EVENT_DAY_COUNT = 1095;

export const MAX_CLAIM_DESCRIPTION_LENGTH = 120;
export const MAX_RECEIPTS_PER_CLAIM = 10;

export const MAX_VEHICLE_LABEL_LENGTH = 60;
export const MAX_REGISTRATION_LENGTH = 15;

export const MAX_JOURNEY_LOCATION_LENGTH = 80;
export const MAX_JOURNEY_PURPOSE_LENGTH = 120;
export const MAX_JOURNEY_TENTHS_OF_MILE = 200_000;
export const MAX_MMA_PENCE_PER_100_MILES = 50_000;

/** The first day of 2011-12, the earliest tax year in the HMRC rate table. */
export const MIN_JOURNEY_DATE = '2011-04-06';

export const MAX_RATE_FILE_BYTES = 2 * 1024 ** 2;
export const MAX_BACKUP_UNPACKED_BYTES = 2 * 1024 ** 3;
export const MAX_BACKUP_FILE_COUNT = 50_000;
