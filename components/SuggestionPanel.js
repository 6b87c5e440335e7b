import { Children, Fragment, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useScrollToView } from '../contexts/scrollArea';
import { useTheme } from '../contexts/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Divider from './Divider';

/** Rows under a field. It scrolls `anchorRef`, the field, to the top, clear of the keyboard. */
export default function SuggestionPanel({ anchorRef, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollToView = useScrollToView();
  const rows = Children.toArray(children);
  const hasRows = rows.length > 0;
  const summary = t('suggestionCount', { count: rows.length });
  useAnnouncement(hasRows && summary);

  useEffect(() => {
    if (hasRows) scrollToView(anchorRef.current);
  }, [hasRows, scrollToView, anchorRef]);

  if (!hasRows) return null;
  return (
    <View
      role="group"
      aria-label={summary}
      aria-live="polite"
      style={[styles.panel, { backgroundColor: colors.panel }]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: SPACING.sm, paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
});
