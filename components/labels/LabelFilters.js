import { foldText } from '@parcelwren/rules/text';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useTags } from '../../hooks/labels';
import Chip from '../Chip';
import FieldMessage from '../FieldMessage';
import IconButton from '../IconButton';
import SearchBox from '../SearchBox';

/** `onChange` receives the changed part of `filters`, which is `{text, tag, archived}`. */
export default function LabelFilters({ filters, inputError, onChange, onScan }) {
  const { t } = useTranslation('labels');
  const { colors } = useTheme();
  // The selected tag keeps its chip after its last label loses it, so that it can be deselected.
  const tags = unionBy(useTags(), filters.tag ? [filters.tag] : [], foldText);
  const isSelected = (tag) => foldText(tag) === foldText(filters.tag);

  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.search}>
        <View style={styles.searchRow}>
          <SearchBox
            label={t('list.search')}
            placeholder={t('list.searchPlaceholder')}
            value={filters.text}
            style={styles.searchBox}
            onChangeText={(text) => onChange({ text })}
          />
          <IconButton
            icon="camera"
            color="onAccent"
            label={t('scan.title')}
            style={[styles.scanButton, { backgroundColor: colors.accent }]}
            onPress={onScan}
          />
        </View>
        <FieldMessage error={inputError} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="archive"
          label={t('list.archived')}
          selected={filters.archived}
          onPress={() => onChange({ archived: !filters.archived })}
        />
        {tags.map((tag) => (
          <Chip
            key={tag}
            icon="tag"
            label={tag}
            selected={isSelected(tag)}
            onPress={() => onChange({ tag: isSelected(tag) ? '' : tag })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
  searchRow: { flexDirection: 'row', gap: SPACING.sm },
  searchBox: { flex: 1 },
  scanButton: { width: 48, borderRadius: RADIUS.button },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
