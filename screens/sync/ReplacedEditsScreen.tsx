import CardList from '../../components/CardList';
import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useListReplacedEditsInfiniteQuery } from '../../store/syncApi';
import QueryView from '../shared/QueryView';
import ReplacedEditRow from './ReplacedEditRow';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const SCREEN = { variant: 'pushed', title: 'Replaced edits' } as const;

export default function ReplacedEditsScreen() {
  const editsQuery = useListReplacedEditsInfiniteQuery();
  const guardTap = useDoubleTapGuard();

  return (
    <QueryView query={editsQuery} screen={SCREEN}>
      {({ pages }) => {
        const edits = pages.flat();
        return edits.length === 0 ? (
          <Screen {...SCREEN}>
            <CompletionState
              title="Nothing was replaced"
              message="When two devices change the same thing, the newer change wins and the older one is kept here."
            />
          </Screen>
        ) : (
          <Screen {...SCREEN} body="list">
            <CardList
              header={
                <Text variant="secondary" color="muted">
                  Another device changed the same thing later. Restore an edit
                  to make it the current one again.
                </Text>
              }
              sections={edits.map(edit => ({ key: edit.id, items: [edit] }))}
              getKey={edit => edit.id}
              renderItem={edit => (
                <ReplacedEditRow edit={edit} guardTap={guardTap} />
              )}
              onEndReached={editsQuery.fetchNextPage}
            />
          </Screen>
        );
      }}
    </QueryView>
  );
}
