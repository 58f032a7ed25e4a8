export const worth = {};
