// The sheets of an exam under way. They belong to its screen, so none stays open when time runs out.
import { counted } from '@aqb/domain';
import { discardExam, handInExam, readExamPlaces, type ExamPlace, type Run } from '@aqb/storage';

import { Banner, Button, ButtonRow, DoubleTapGuard, FailedPart, Sheet, Text } from '../../../components/kit';
import { useAction } from '../../../hooks/use-action';
import { useAfterImages } from '../../../hooks/use-after-images';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { PlaceGrid, type PlaceLook } from '../place-grid';

interface ExamSheetProps {
  run: Run;
  onClose: () => void;
}

function lookOf(place: ExamPlace | undefined): PlaceLook | undefined {
  if (place?.flagged)
    return {
      label: `${place.answered ? 'Answered' : 'Not answered'}, flagged`,
      tone: 'partial',
      icon: 'flag',
    };
  return place?.answered ? { label: 'Answered', tone: 'accent', icon: 'check' } : undefined;
}

function Gaps({ places }: { places: ExamPlace[] }) {
  const gaps = places.filter(({ answered }) => !answered).length;
  const flags = places.filter(({ flagged }) => flagged).length;
  const flagged = flags > 0 ? ` ${flags} ${flags === 1 ? 'is' : 'are'} flagged.` : '';
  if (gaps === 0)
    return <Banner tone="neutral" icon="check" message={`Every question has an answer.${flagged}`} />;
  return (
    <Banner
      tone="partial"
      message={`${counted(gaps, 'question has', 'questions have')} no answer.${flagged}`}
    />
  );
}

export function OverviewSheet({ run, onClose }: ExamSheetProps) {
  const action = useAction();
  const { data: places, error, reload } = useLiveQuery((db) => readExamPlaces(db, run.id), [run.id]);
  const byPlace = new Map(places?.map((each) => [each.place, each]));
  const handIn = useAfterImages(() =>
    action.run((database) => database.write((tx) => handInExam(tx, run.id))),
  );
  return (
    <Sheet
      title="Your answers"
      onClose={onClose}
      footer={
        <DoubleTapGuard>
          {places && <Gaps places={places} />}
          <Button label="Hand in now" disabled={!places && !error} busy={action.busy} onPress={handIn} />
        </DoubleTapGuard>
      }
    >
      <FailedPart title="Your answers could not be counted" error={error} onRetry={reload} />
      <PlaceGrid run={run} lookOf={(place) => lookOf(byPlace.get(place))} onJump={onClose} />
    </Sheet>
  );
}

export function DiscardSheet({ run, onClose }: ExamSheetProps) {
  const navigation = useAppNavigation();
  const action = useAction();
  const discard = () =>
    action.run(async (database) => {
      await database.write((tx) => discardExam(tx, run.id));
      navigation.goBack();
    });
  return (
    <Sheet
      title="Discard this exam?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Keep going" variant="tinted" grow onPress={onClose} />
          <Button label="Discard" destructive grow busy={action.busy} onPress={discard} />
        </ButtonRow>
      }
    >
      <Text centered>Its answers are thrown away, and nothing is recorded.</Text>
    </Sheet>
  );
}
