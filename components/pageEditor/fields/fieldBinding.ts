import type { BlockPropsByType, BlockType } from '@/components/pageEditor/blocks';
import type { FieldBinding } from '@/hooks/useForm';
import type { SurfaceColors } from '@/services/api/generated';

export interface ValuesBinding<Values> {
  values: Values;
  onChange: (changes: Partial<Values>) => void;
}

export interface BlockFieldsProps<Type extends BlockType> extends ValuesBinding<
  BlockPropsByType[Type]
> {
  colors: SurfaceColors;
  funnelId: string;
}

/** Like the `bindField` of useForm, for values that are saved on every change. */
export function createFieldBinder<Values>({
  values,
  onChange,
}: ValuesBinding<Values>): <Name extends keyof Values>(name: Name) => FieldBinding<Values[Name]> {
  return (name) => ({
    value: values[name],
    onChange: (value) => {
      const changes: Partial<Values> = {};
      changes[name] = value;
      onChange(changes);
    },
  });
}
