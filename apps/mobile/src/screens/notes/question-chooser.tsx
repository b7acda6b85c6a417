// A sheet for choosing a question by the start of its stem.
import { Card, Text } from '../../components/kit';
import { SearchSheet, type SearchSheetProps } from '../../components/notes/search-sheet';

interface QuestionChooserProps<Item> extends Omit<SearchSheetProps<Item>, 'searchLabel' | 'renderItem'> {
  summaryOf: (question: Item) => string;
  onChoose: (question: Item) => void;
}

export function QuestionChooser<Item extends { id: number }>({
  summaryOf,
  onChoose,
  ...sheet
}: QuestionChooserProps<Item>) {
  const choose = (question: Item) => {
    sheet.onClose();
    onChoose(question);
  };
  return (
    <SearchSheet
      {...sheet}
      searchLabel="Search questions"
      renderItem={(question) => (
        <Card onPress={() => choose(question)}>
          <Text numberOfLines={3}>{summaryOf(question) || 'This question cannot be read.'}</Text>
        </Card>
      )}
    />
  );
}
