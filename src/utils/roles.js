export const ROLE_LABELS = { owner: 'Owner', staff: 'Staff' };
