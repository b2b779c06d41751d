export const heading = {};
