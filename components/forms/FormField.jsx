import { useController } from 'react-hook-form';

/** Binds `component`, which takes `value`, `onChange` and `error`, to a react-hook-form field. */
export function FormField({ control, name, component: Component, ...componentProps }) {
  const { field, fieldState } = useController({ control, name });
  return <Component {...field} error={fieldState.error?.message} {...componentProps} />;
}
