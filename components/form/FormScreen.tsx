import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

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
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The record is being deleted, so leaving does not ask about unsaved changes. */
  isDeleting?: boolean;
}

/** A pushed form with a fixed submit button. It asks before discarding changes. */
export function FormScreen({
  form,
  title,
  subtitle,
  headerActions,
  submitLabel,
  scrollRef,
  isDeleting = false,
  children,
}: FormScreenProps): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} actions={headerActions} />
      <FormScroll
        scrollRef={scrollRef}
        footer={
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        }
      >
        {children}
      </FormScroll>
      <DiscardGuard isEnabled={form.dirty && !form.isSubmitting && !isDeleting} />
    </Screen>
  );
}
