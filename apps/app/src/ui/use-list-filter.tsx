import { useState, type ReactNode } from 'react';
import { defineText } from '../i18n/define-text';
import { EmptyState } from './EmptyState';
import type { IconType } from './Icon';
import { Row, Spacer, Stack } from './Layout';
import { SearchField } from './SearchField';
import { Tabs } from './Tabs';
import { useTheme } from './theme';

const useText = defineText('list-filter', {
  en: { status: 'Status', active: 'Active', inactive: 'Deactivated', noResult: 'Nothing found' },
  fr: { status: 'État', active: 'Actifs', inactive: 'Désactivés', noResult: 'Aucun résultat' },
});

const MIN_SEARCH_WIDTH = 150;
const TABS = ['active', 'inactive'] as const;

interface ListFilter {
  query: { active: boolean; search?: string };
  readOptions: { keepPrevious: true; persist: boolean };
  /** The tabs and the search, around any other filters. */
  renderToolbar: (filters?: ReactNode) => ReactNode;
  /** These words when there is no record at all, and "nothing found" under a filter. */
  renderEmpty: (first: { icon: IconType; title: string; message?: string }) => ReactNode;
}

/** The filter of a list of named records that can be deactivated. */
export function useListFilter(): ListFilter {
  const t = useText();
  const { isPhone } = useTheme();
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const [search, setSearch] = useState('');
  const options = TABS.map((value) => ({ value, label: t(value) }));
  return {
    query: { active: tab === 'active', search: search || undefined },
    readOptions: { keepPrevious: true, persist: !search },
    renderToolbar: (filters) => (
      <>
        <Tabs label={t('status')} options={options} value={tab} onChange={setTab} />
        {!isPhone && <Spacer />}
        <Row style={isPhone && { width: '100%' }}>
          {filters}
          <Stack grow={isPhone} style={{ minWidth: MIN_SEARCH_WIDTH }}>
            <SearchField wide={isPhone} value={search} onChange={setSearch} />
          </Stack>
        </Row>
      </>
    ),
    renderEmpty: (first) =>
      tab === 'active' && !search ? (
        <EmptyState {...first} />
      ) : (
        <EmptyState icon={first.icon} title={t('noResult')} />
      ),
  };
}
