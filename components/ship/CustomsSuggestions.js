import { useCustomsSuggestions } from '../../hooks/quotes';
import SuggestionPanel from '../SuggestionPanel';
import CustomsSuggestionRow from './CustomsSuggestionRow';

const MAX_ROW_COUNT = 4;

export default function CustomsSuggestions({ query, anchorRef, onChoose }) {
  const suggestions = useCustomsSuggestions(query).data?.items ?? [];
  return (
    <SuggestionPanel anchorRef={anchorRef}>
      {suggestions.slice(0, MAX_ROW_COUNT).map((suggestion) => (
        <CustomsSuggestionRow
          key={suggestion.description}
          suggestion={suggestion}
          query={query}
          onChoose={onChoose}
        />
      ))}
    </SuggestionPanel>
  );
}
