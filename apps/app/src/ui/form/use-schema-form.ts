import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
>;

/** A form checked by a valibot schema, as a rule the very one that the server applies. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
}
