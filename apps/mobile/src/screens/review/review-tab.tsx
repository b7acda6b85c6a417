// The Review tab: wrong questions, favourites and past attempts, each with its detail.
import { Column, Empty, ListDetail, SegmentedControl } from '../../components/kit';
import { useDetailRoute } from '../../hooks/use-app-navigation';
import { useWorkspaceChange } from '../../hooks/use-workspace-change';
import type { ScreenProps } from '../../routes';
import { useWorkspace } from '../../stores/workspaces';
import { space } from '../../theme';
import { AttemptDetail } from './attempt-detail';
import { HistoryList } from './history-list';
import { ReviewedQuestions } from './reviewed-questions';

const SEGMENTS = [
  { value: 'wrong', label: 'Wrong' },
  { value: 'favorites', label: 'Favorites' },
  { value: 'history', label: 'History' },
] as const;

export function ReviewTab({ navigation, route }: ScreenProps<'Review'>) {
  const { id: workspaceId } = useWorkspace();
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment)?.value ?? 'wrong';
  const inHistory = segment === 'history';
  const detail = useDetailRoute<number>('openId');
  useWorkspaceChange(detail.close);

  const switcher = (
    <Column style={{ paddingHorizontal: space.md }}>
      <SegmentedControl
        label="Review"
        options={SEGMENTS}
        value={segment}
        onChange={(next) => navigation.setParams({ segment: next, openId: undefined })}
      />
    </Column>
  );
  const shared = { workspaceId, detail, switcher };
  const placeholder = (
    <Empty
      icon="review"
      tone="neutral"
      title="Nothing open"
      message={`Choose ${inHistory ? 'an attempt' : 'a question'} from the list.`}
    />
  );

  if (!inHistory)
    return (
      <ReviewedQuestions
        key={`${workspaceId}${segment}`}
        set={segment}
        placeholder={placeholder}
        {...shared}
      />
    );
  return (
    <ListDetail
      route={detail}
      list={<HistoryList key={workspaceId} {...shared} />}
      renderDetail={(id) => <AttemptDetail attemptId={id} />}
      placeholder={placeholder}
    />
  );
}
