export const TOPIC_LABELS = {
  food: 'Food',
  drinks: 'Drinks',
  portions: 'Portions',
  service: 'Service',
  wait_time: 'Waiting time',
  booking: 'Booking',
  delivery: 'Delivery',
  value_for_money: 'Value for money',
  atmosphere: 'Atmosphere',
  noise: 'Noise',
  cleanliness: 'Cleanliness',
};

export const TOPIC_KINDS = {
  praise: { label: 'Praise', tone: 'success', icon: 'thumbs-up' },
  improve: { label: 'To improve', tone: 'warning', icon: 'thumbs-down' },
};
