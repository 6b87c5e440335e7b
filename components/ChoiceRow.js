import Icon from './Icon';
import ListRow from './ListRow';

/** A radio button as a row. */
export default function ChoiceRow({ selected, ...props }) {
  const indicator = selected ? (
    <Icon name="check-circle" size={22} color="accent" />
  ) : (
    <Icon name="circle" size={22} color="outline" />
  );
  return <ListRow role="radio" aria-checked={selected} trailing={indicator} {...props} />;
}
