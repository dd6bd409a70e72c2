import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { TabHeader } from '@/components/tabs/TabHeader';
import { TopicList } from '@/components/topics/TopicList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { formatCount } from '@/services/format/formatCount';
import { filterTopics } from '@/services/search/filterTopics';
import { prepareSearchIndex } from '@/services/search/prepareSearchIndex';

export default function TopicsRoute(): ReactNode {
  const [inputText, setInputText] = useState('');
  const filterText = useDeferredValue(inputText);
  const searchIndex = useSearchIndex();
  const matches = filterTopics(searchIndex, filterText);
  useAnnouncement(filterText === '' ? null : formatCount(matches.length, 'topic'), filterText);

  return (
    <Screen>
      <TabHeader title="Topics">
        <SearchField
          icon={ListFilter}
          label="Filter topics"
          placeholder="Filter topics"
          value={inputText}
          onChangeText={setInputText}
          onFocus={() => prepareSearchIndex(searchIndex)}
        />
      </TabHeader>
      {matches.length > 0 ? (
        <TopicList matches={matches} filterText={filterText} />
      ) : (
        <EmptyState
          icon={ListFilter}
          title="No topic matches."
          message="Try fewer words, or search the full text below."
          action={{ label: 'Show all topics', onPress: () => setInputText('') }}
        />
      )}
    </Screen>
  );
}
