import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';

export function FormSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-3.5 p-3.5">{children}</Card>
    </Section>
  );
}
