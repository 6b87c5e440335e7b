import { useController } from 'react-hook-form';
import SwitchRow from './SwitchRow';

/** A SwitchRow bound to the field `name` of a react-hook-form `form`. */
export default function FormSwitch({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />;
}
