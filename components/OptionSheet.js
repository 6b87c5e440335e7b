import { matchesAllTerms } from '@parcelwren/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceRow from './ChoiceRow';
import SearchBox from './SearchBox';
import Sheet from './Sheet';
import SheetList from './SheetList';

const MAX_UNSEARCHED_OPTION_COUNT = 12;

/** Picks one of `options`: `{value, title, subtitle?, keywords?}`. A long list gets a search box. */
export default function OptionSheet({ options, value, onChange, onClose, ...props }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderOption(option) {
    return (
      <ChoiceRow
        key={option.value}
        title={option.title}
        subtitle={option.subtitle}
        selected={option.value === value}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet onClose={onClose} {...props}>
        <View role="radiogroup">{options.map(renderOption)}</View>
      </Sheet>
    );
  }

  const matchesQuery = ({ title, subtitle = '', keywords = '' }) =>
    matchesAllTerms(`${title} ${subtitle} ${keywords}`, query);
  return (
    <Sheet fullHeight onClose={onClose} onHidden={() => setQuery('')} {...props}>
      <SearchBox label={t('search')} value={query} onChangeText={setQuery} />
      <SheetList
        data={query ? options.filter(matchesQuery) : options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
      />
    </Sheet>
  );
}
