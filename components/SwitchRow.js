import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

/** The whole row is the switch. */
export default function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator value={value} />}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}
