export const tier = {};
