import { useState, type ReactNode } from 'react';

import { ChapterRoster } from '@/components/directory/ChapterRoster';
import { SearchResults } from '@/components/directory/SearchResults';
import { ChipTabs } from '@/components/ui/Chips';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CATEGORY_LABELS } from '@/constants/members';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { MemberCategory } from '@/types/api';
import { toOptions } from '@/utils/options';

type Scope = 'chapter' | 'worldwide';
type CategoryOption = MemberCategory | 'all';

const SCOPE_OPTIONS = toOptions<Scope>({ chapter: 'My chapter', worldwide: 'Worldwide' });
const CATEGORY_OPTIONS = toOptions<CategoryOption>({ all: 'All', ...CATEGORY_LABELS });

export function DirectoryScreen(): ReactNode {
  const [scope, setScope] = useState<Scope>('chapter');
  const [categoryOption, setCategoryOption] = useState<CategoryOption>('all');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const search = searchText === '' ? '' : debouncedText;
  const category = categoryOption === 'all' ? undefined : categoryOption;

  function clearFilters(): void {
    setSearchText('');
    setCategoryOption('all');
  }

  function showChapter(): void {
    clearFilters();
    setScope('chapter');
  }

  const empty: EmptyStateProps =
    scope === 'chapter'
      ? {
          icon: 'search',
          title: 'No match in your chapter',
          message: 'A member of another chapter may be able to help.',
          action: { label: 'Search worldwide', onPress: () => setScope('worldwide') },
        }
      : {
          icon: 'search',
          title: 'No one matches',
          message: 'Try fewer words, or another category.',
          action: { label: 'Show everyone', onPress: clearFilters },
        };
  const controls = (
    <>
      <SegmentedControl<Scope> options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <SearchField placeholder="Name, business or city" value={searchText} onChange={setSearchText} />
      <ChipTabs<CategoryOption> options={CATEGORY_OPTIONS} value={categoryOption} onChange={setCategoryOption} />
    </>
  );

  return (
    <Screen header={<TabHeader title="Directory" />} controls={controls}>
      {scope === 'chapter' && search === '' ? (
        <ChapterRoster key={categoryOption} category={category} empty={empty} />
      ) : (
        <SearchResults key={scope} filter={{ scope, search, category }} empty={empty} onShowChapter={showChapter} />
      )}
    </Screen>
  );
}
