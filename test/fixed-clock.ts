export const TODAY = '2027-01-08';

export const NOW = `${TODAY}T12:00:00.000Z`;
