import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row with a leading IconTile. With `onPress` it ends in a chevron, unless `trailing` replaces that. */
export default function ListRow({
  icon,
  initials,
  tone,
  title,
  subtitle,
  trailing,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-right" color="secondaryText" />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {Boolean(icon || initials) && <IconTile icon={icon} initials={initials} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="title" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
