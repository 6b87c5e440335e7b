import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { CARD_COLUMN, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useIsOnline } from '../../stores/connection';
import AppText from '../AppText';
import ErrorNotice from '../ErrorNotice';
import LoadErrorState from '../LoadErrorState';
import LoadingState from '../LoadingState';
import LabelCard from './LabelCard';
import LookupSummary from './LookupSummary';

// Each keystroke in the search box renders the list again.
const MemoizedLabelCard = memo(LabelCard);

function renderLabel({ item }) {
  return <MemoizedLabelCard label={item} />;
}

/** @param {{results: ReturnType<import('../../hooks/useLabelSearch').useLabelSearch>}} props */
export default function LabelList({ results, emptyState }) {
  const { t } = useTranslation('labels');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { labels, search, error, isLocal, isLoading, isNextPageError } = results;

  async function refreshList() {
    setIsRefreshing(true);
    await results.refetch();
    setIsRefreshing(false);
  }

  function renderEmptyState() {
    if (isLoading) return <LoadingState />;
    if (error) return <LoadErrorState error={error} onRetry={results.retry} />;
    return search.isBatch ? null : emptyState;
  }

  const hasLabels = labels.length > 0;
  const errorNotice =
    error && hasLabels ? <ErrorNotice error={error} onRetry={results.retry} /> : null;
  const headerError = isNextPageError ? null : errorNotice;
  const footerError = isNextPageError ? errorNotice : null;
  const hasHeader = !isLoading && (isLocal || search.isBatch || headerError !== null);
  const header = (
    <View style={styles.header}>
      {headerError}
      {search.isBatch && <LookupSummary results={results} />}
      {isLocal && hasLabels && (
        <AppText variant="caption" color="secondaryText">
          {t('list.localResults')}
        </AppText>
      )}
    </View>
  );

  return (
    <FlatList
      testID={isLocal ? 'local-labels' : 'server-labels'}
      data={labels}
      renderItem={renderLabel}
      initialNumToRender={6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          tintColor={colors.accent}
          onRefresh={refreshList}
        />
      }
      ListHeaderComponent={hasHeader ? header : null}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={isLoading && hasLabels ? <LoadingState /> : footerError}
      onEndReached={results.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CARD_COLUMN, gap: SPACING.md, paddingTop: SPACING.sm },
  header: { gap: SPACING.sm },
});
