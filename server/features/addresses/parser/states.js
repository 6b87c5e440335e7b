export const LABELS = [
  'other',
  'name',
  'company',
  'street1',
  'street2',
  'district',
  'city',
  'region',
  'postal_code',
  'country',
  'phone',
];

export const ADDRESS_LABELS = [
  'street1',
  'street2',
  'district',
  'city',
  'region',
  'postal_code',
  'country',
];

// A state is a label within a phase of the text. The phase carries context across unlabeled words, so the model can
// tell a recipient from a sign-off ("Thanks, Joan") and rarely starts a second address.
const LABELS_BY_PHASE = {
  opening: ['other', 'phone'],
  recipient: ['other', 'phone', 'name', 'company'],
  address: ['other', ...ADDRESS_LABELS],
  closing: ['other', 'phone', 'name', 'company'],
};

export const STATES = Object.entries(LABELS_BY_PHASE).flatMap(([phase, labels]) =>
  labels.map((label) => ({ phase, label, labelIndex: LABELS.indexOf(label) })),
);

/** Index of the state before the first span and after the last. */
export const EDGE_STATE = STATES.length;
