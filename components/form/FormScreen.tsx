import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import type { Form } from '@/hooks/useForm';

import { DiscardGuard } from './DiscardGuard';
import { FormScroll } from './FormScroll';

interface FormScreenProps extends PropsWithChildren {
  form: Pick<Form<object>, 'dirty' | 'isSubmitting' | 'submitForm'>;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  submitLabel: string;
}

/** A pushed form with a fixed submit button. It asks before discarding changes. */
export function FormScreen({
  form,
  title,
  subtitle,
  headerActions,
  submitLabel,
  children,
}: FormScreenProps): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} actions={headerActions} />
      <FormScroll
        footer={
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        }
      >
        {children}
      </FormScroll>
      <DiscardGuard isEnabled={form.dirty && !form.isSubmitting} />
    </Screen>
  );
}
