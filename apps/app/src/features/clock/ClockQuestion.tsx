import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { OptionList, type Option } from '../../ui/OptionList';
import { QueryState } from '../../ui/QueryState';
import { EndTimeDialog } from './EndTimeDialog';
import { useClockText } from './text';
import type { Clock } from './use-clock';
import { useClockSites } from './use-clock-sites';

function SiteDialog({ clock }: { clock: Clock }): ReactNode {
  const t = useClockText();
  const { source, find } = useClockSites();
  const pick = ({ value }: Option): void => {
    const site = find(value);
    if (site) clock.startAt(site);
  };
  return (
    <Dialog title={t('pickSite')} size="small" scroll={false} onClose={() => clock.dismiss('site')}>
      <QueryState query={clock.plan}>
        {({ sites }) =>
          sites.length === 0 ? (
            <EmptyState icon={MapPinOff} title={t('noSites')} message={t('noSitesHint')} />
          ) : (
            <OptionList
              {...source}
              label={t('pickSite')}
              chosen={[]}
              multiple={false}
              onPick={pick}
            />
          )
        }
      </QueryState>
    </Dialog>
  );
}

/** What the clock must know before it can go on. */
export function ClockQuestion({ clock }: { clock: Clock }): ReactNode {
  const { question } = clock;
  if (question?.about !== 'end') return question && <SiteDialog clock={clock} />;
  return (
    <EndTimeDialog
      entry={question.entry}
      save={clock.answerEnd}
      onClose={() => clock.dismiss('end')}
    />
  );
}
