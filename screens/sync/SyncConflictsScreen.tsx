import CompletionState from '../../components/CompletionState';
import Screen from '../../components/Screen';
import { useListSyncConflictsQuery } from '../../store/syncApi';
import QueryView from '../shared/QueryView';
import ConflictCard from './ConflictCard';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export default function SyncConflictsScreen() {
  const conflictsQuery = useListSyncConflictsQuery();
  const guardTap = useDoubleTapGuard();

  return (
    <Screen variant="pushed" title="Conflicts">
      <QueryView query={conflictsQuery}>
        {conflicts =>
          conflicts.length === 0 ? (
            <CompletionState
              title="No conflicts"
              message="If two devices disagree about an invoice, you decide here. A sent invoice never changes by itself."
            />
          ) : (
            conflicts.map(conflict => (
              <ConflictCard
                key={conflict.id}
                conflict={conflict}
                guardTap={guardTap}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
