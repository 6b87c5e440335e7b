import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Divider from './Divider';
import EmptyState from './EmptyState';

/** The searchable list of a full-height sheet. Takes FlatList's props. */
export default function SheetList(props) {
  const { t } = useTranslation();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={16}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<EmptyState icon="search" tone="neutral" title={t('noMatches')} />}
      {...props}
    />
  );
}
