export const MAX_NEWS_TITLE_LENGTH = 120;

export const MAX_NEWS_BODY_LENGTH = 10_000;

export const MAX_PHOTO_MEGABYTES = 10;
