/** The account that the server itself keeps, and that the tour introduces. */
export const MASCOT = {id: '0d060000-0000-4000-8000-000000000001', name: 'Scout'} as const;
