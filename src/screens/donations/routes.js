export const screens = [];

export const listeners = [];
