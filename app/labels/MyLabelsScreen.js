import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyLabelList from '../../components/labels/EmptyLabelList';
import LabelFilters from '../../components/labels/LabelFilters';
import LabelList from '../../components/labels/LabelList';
import Screen from '../../components/Screen';
import { useLabelSearch } from '../../hooks/useLabelSearch';

const DEFAULT_FILTERS = { text: '', tag: '', archived: false };

/** The route parameter `q`, which the scanner sets, overrides the filters until they are edited. */
export default function MyLabelsScreen({ navigation, route }) {
  const { t } = useTranslation('labels');
  const [editedFilters, setEditedFilters] = useState(DEFAULT_FILTERS);
  const scannedText = route.params?.q;
  const filters = scannedText ? { ...DEFAULT_FILTERS, text: scannedText } : editedFilters;
  const results = useLabelSearch(filters);

  function updateFilters(changes) {
    setEditedFilters({ ...filters, ...changes });
    if (scannedText) navigation.setParams({ q: undefined });
  }

  const filterBar = (
    <LabelFilters
      filters={filters}
      inputError={results.inputError}
      onChange={updateFilters}
      onScan={() => navigation.navigate('Scan')}
    />
  );
  const emptyState = (
    <EmptyLabelList
      search={results.search}
      filters={filters}
      onSearchArchive={() => updateFilters({ archived: true })}
    />
  );

  // The key starts each new search at the top of the list.
  return (
    <Screen isTab scrolls={false} title={t('list.title')} subheader={filterBar}>
      {!results.inputError && (
        <LabelList key={results.searchKey} results={results} emptyState={emptyState} />
      )}
    </Screen>
  );
}
