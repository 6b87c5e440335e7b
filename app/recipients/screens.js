import RecipientScreen from './RecipientScreen';
import RecipientsScreen from './RecipientsScreen';

export const RECIPIENT_SCREENS = [
  { name: 'Recipients', component: RecipientsScreen, path: 'recipients' },
  { name: 'Recipient', component: RecipientScreen, path: 'recipient' },
];
