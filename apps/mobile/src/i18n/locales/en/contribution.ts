export const contribution = {};
