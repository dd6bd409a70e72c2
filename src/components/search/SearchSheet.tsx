import type { Href } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BottomSheet, SheetHeader } from '@/components/ui/BottomSheet';
import { TextButton } from '@/components/ui/Button';
import { KeyboardAvoidingArea } from '@/components/ui/KeyboardAvoidingArea';
import { SearchField } from '@/components/ui/SearchField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { useSaveErrorToast } from '@/hooks/useSaveErrorToast';
import { useSearch } from '@/hooks/useSearch';
import { useUserDataActions } from '@/hooks/useUserData';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { lookUpCitation } from '@/services/citation/lookUpCitation';
import { getCitationHref } from '@/services/navigation/routes';
import { isSearchableQuery } from '@/services/search/queryLimits';
import { spacing } from '@/services/theme/metrics';
import type { SearchScope } from '@/types/search';
import type { RecentSearch } from '@/types/userData';

import { RecentSearchList } from './RecentSearchList';
import { ResultList } from './ResultList';
import { ScopeChips } from './ScopeChips';

interface SearchSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SearchSheet({ isOpen, onClose }: SearchSheetProps): ReactNode {
  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <BottomSheet label="Search panel" isFullHeight isOpen={isOpen} onClose={closeSheet}>
      <SearchPanel onClose={closeSheet} />
    </BottomSheet>
  );
}

function SearchPanel({ onClose }: Pick<SearchSheetProps, 'onClose'>): ReactNode {
  const constitution = useConstitution();
  const { isNarrow } = useWindowSizeClass();
  const { pushRoute } = useAppNavigation();
  const { recordRecentSearch } = useUserDataActions();
  const showSaveError = useSaveErrorToast();
  const { inputText, scope, results, changeInput, runQuery } = useSearch();

  function recordQuery(queryText: string, queryScope: SearchScope): void {
    recordRecentSearch(queryText, queryScope).catch(showSaveError);
  }

  function submitQuery(): void {
    if (!isSearchableQuery(inputText)) return;
    runQuery(inputText, scope);
    recordQuery(inputText, scope);
    const [target, ...otherTargets] = lookUpCitation(constitution, inputText).targets;
    if (target && otherTargets.length === 0) pushRoute(getCitationHref(constitution, target));
  }

  function repeatSearch(recentSearch: RecentSearch): void {
    Keyboard.dismiss();
    runQuery(recentSearch.query, recentSearch.scope);
    recordQuery(recentSearch.query, recentSearch.scope);
  }

  function openResult(href: Href): void {
    if (results) recordQuery(results.queryText, scope);
    pushRoute(href);
  }

  return (
    <KeyboardAvoidingArea>
      <SheetHeader>
        <View style={styles.queryRow}>
          <View style={styles.field}>
            <SearchField
              autoFocus
              icon={Search}
              label="Search"
              placeholder={isNarrow ? 'Search' : 'Word, topic or citation'}
              value={inputText}
              onChangeText={changeInput}
              onSubmitEditing={submitQuery}
            />
          </View>
          <TextButton label="Close" onPress={onClose} />
        </View>
      </SheetHeader>
      <ScopeChips selectedScope={scope} onSelect={(nextScope) => runQuery(inputText, nextScope)} />
      {results ? (
        <ResultList
          results={results}
          onOpen={openResult}
          onSwitchToAll={() => runQuery(inputText, 'all')}
        />
      ) : (
        <RecentSearchList onSelect={repeatSearch} />
      )}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  queryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  field: { flex: 1 },
});
