import Badge from '../Badge';
import WrapRow from '../WrapRow';

export default function TagBadges({ tags }) {
  return (
    <WrapRow>
      {tags.map((tag) => (
        <Badge key={tag} icon="tag" label={tag} />
      ))}
    </WrapRow>
  );
}
