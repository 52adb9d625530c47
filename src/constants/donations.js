export const DONATION_KINDS = ['one_time', 'monthly'];

export const PRESET_AMOUNTS_CENTS = [500, 1000, 2500];

export const MIN_AMOUNT_CENTS = 200;
export const MAX_AMOUNT_CENTS = 100_000;
