export const LINK_PREFIX = 'straighttime://';
