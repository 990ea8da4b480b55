/** The StatusPill of each case status. */
export const CASE_STATUSES = {
  open: { label: 'Open', tone: 'warning', icon: 'ellipse' },
  in_progress: { label: 'In progress', tone: 'info', icon: 'chatbubbles' },
  closed: { label: 'Closed', tone: 'success', icon: 'checkmark-circle' },
};
