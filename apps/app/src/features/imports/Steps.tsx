import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { useImportText } from './text';

const STEPS = ['choose', 'check', 'done'] as const;
export type Step = (typeof STEPS)[number];

export function Steps({ current }: { current: Step }): ReactNode {
  const t = useImportText();
  const reached = STEPS.indexOf(current);
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('step', { number: reached + 1 })}
      aria-valuemin={1}
      aria-valuemax={STEPS.length}
      aria-valuenow={reached + 1}
    >
      {STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Icon icon={ChevronRight} size={14} />}
          {index < reached || current === 'done' ? (
            <Chip tone="success" icon={Check} label={t(`step.${step}`)} />
          ) : (
            <Chip
              tone={index === reached ? 'brand' : 'neutral'}
              label={`${index + 1}. ${t(`step.${step}`)}`}
            />
          )}
        </Fragment>
      ))}
    </Row>
  );
}
