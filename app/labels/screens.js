import LabelDetailScreen from './LabelDetailScreen';
import ScanScreen from './ScanScreen';

export const LABEL_SCREENS = [
  { name: 'LabelDetail', component: LabelDetailScreen, path: 'labels/:id' },
  { name: 'Scan', component: ScanScreen, path: 'scan' },
];
