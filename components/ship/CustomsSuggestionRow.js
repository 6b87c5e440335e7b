import { useTranslation } from 'react-i18next';
import SuggestionRow from '../SuggestionRow';

export default function CustomsSuggestionRow({ suggestion, query, onChoose }) {
  const { t } = useTranslation('ship');
  return (
    <SuggestionRow
      icon={suggestion.source === 'history' ? 'clock' : 'book-open'}
      source={t(`customs.sources.${suggestion.source}`)}
      title={suggestion.description}
      subtitle={t('customs.hsCodeValue', { code: suggestion.hs_code })}
      query={query}
      onPress={() => onChoose(suggestion)}
    />
  );
}
