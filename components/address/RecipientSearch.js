import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchingRecipients, useRecipients } from '../../hooks/recipients';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import SearchBox from '../SearchBox';
import SheetList from '../SheetList';
import RecipientRow from './RecipientRow';

/** The saved recipients under a search box. It works offline. */
export default function RecipientSearch({ onPick }) {
  const { t } = useTranslation('address');
  const [query, setQuery] = useState('');
  const allRecipients = useRecipients();
  const matchingRecipients = useMatchingRecipients(query);

  return (
    <QueryView query={allRecipients}>
      {({ recipients }) =>
        recipients.length === 0 ? (
          <EmptyState
            icon="users"
            title={t('recipients.emptyTitle')}
            message={t('recipients.emptyMessage')}
          />
        ) : (
          <>
            <SearchBox label={t('recipients.search')} value={query} onChangeText={setQuery} />
            <SheetList
              data={matchingRecipients}
              renderItem={({ item }) => (
                <RecipientRow recipient={item} onPress={() => onPick(item)} />
              )}
            />
          </>
        )
      }
    </QueryView>
  );
}
