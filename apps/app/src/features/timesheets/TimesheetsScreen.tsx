import { timesheetRoutes } from '@timesheet/core/api/timesheets';
import { overtimeMinutes, paidMinutes, type PayMinutes } from '@timesheet/core/labour/categories';
import { datesOf } from '@timesheet/core/payroll/periods';
import { addDays, monthOf } from '@timesheet/core/time/dates';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useDownload } from '../../api/use-download';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { capitalised } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { useKitText } from '../../ui/words';

const useText = defineText('timesheets', {
  en: {
    title: 'My timesheets',
    recent: 'By month',
    recentHint: 'Provisional: includes hours not yet validated.',
    closed: 'Closed by payroll',
    none: 'No closed period yet',
    noneHint: 'Your final timesheet shows here each time payroll closes a period.',
    withOvertime: '{{paid}}, including {{overtime}} of overtime',
    download: 'Download the PDF for {{dates}}',
  },
  fr: {
    title: 'Mes relevés d’heures',
    recent: 'Par mois',
    recentHint: 'Provisoire : inclut les heures non validées.',
    closed: 'Clôturés par la paie',
    none: 'Aucune période clôturée',
    noneHint: 'Votre relevé définitif s’affiche ici à chaque clôture de période.',
    withOvertime: '{{paid}}, dont {{overtime}} supplémentaires',
    download: 'Télécharger le PDF : {{dates}}',
  },
});

interface PdfRowProps {
  dates: string;
  hours?: string;
  fetchWith: (download: ReturnType<typeof useDownload>['download']) => void;
}

function PdfRow({ dates, hours, fetchWith }: PdfRowProps): ReactNode {
  const t = useText();
  const { download, isPending } = useDownload({ onError: toastError });
  return (
    <ListRow
      title={capitalised(dates)}
      subtitle={hours}
      actions={
        <Button
          icon={Download}
          label="PDF"
          aria-label={t('download', { dates })}
          loading={isPending}
          onPress={() => fetchWith(download)}
        />
      }
    />
  );
}

export function TimesheetsScreen(): ReactNode {
  const t = useText();
  const kit = useKitText();
  const format = useFormat();
  const userId = useSession().user.id;
  const thisMonth = monthOf(useToday());
  const periods = useApiPages(timesheetRoutes.paidPeriods, { query: { limit: 24 } });

  function hoursOf(minutes: PayMinutes): string {
    const paid = format.hours(paidMinutes(minutes));
    const overtime = overtimeMinutes(minutes);
    return overtime === 0 ? paid : t('withOvertime', { paid, overtime: format.hours(overtime) });
  }

  return (
    <Screen narrow title={t('title')}>
      <Card flush title={t('recent')} subtitle={t('recentHint')}>
        {[thisMonth, monthOf(addDays(thisMonth.from, -1))].map((query) => (
          <PdfRow
            key={query.from}
            dates={format.date(query.from, 'month')}
            fetchWith={(download) => download(timesheetRoutes.pdf, { params: { userId }, query })}
          />
        ))}
      </Card>
      <QueryState
        query={periods}
        empty={<EmptyState icon={FileText} title={t('none')} message={t('noneHint')} />}
      >
        {(items) => (
          <Card flush title={t('closed')}>
            {items.map(({ id, minutes, ...dates }) => (
              <PdfRow
                key={id}
                dates={format.range(datesOf(dates), 'year')}
                hours={hoursOf(minutes)}
                fetchWith={(download) =>
                  download(timesheetRoutes.periodPdf, { params: { id, userId } })
                }
              />
            ))}
          </Card>
        )}
      </QueryState>
      {periods.hasNextPage && (
        <Button variant="link" label={kit('showMore')} onPress={periods.loadMore} />
      )}
    </Screen>
  );
}
