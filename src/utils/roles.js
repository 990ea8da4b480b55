export const ROLE_LABELS = { owner: 'Owner', staff: 'Staff' };

export const ROLE_DESCRIPTIONS = {
  staff: 'Stamps cards, reads reviews and contacts guests',
  owner: 'Also posts replies, closes cases and manages the team',
};
