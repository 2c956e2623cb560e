import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { ButtonRow } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface ActionCardProps {
  title: string;
  hint: string;
  children: ReactNode;
}

export function ActionCard({ title, hint, children }: ActionCardProps): ReactNode {
  return (
    <Card title={title}>
      <Text tone="secondary">{hint}</Text>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}
