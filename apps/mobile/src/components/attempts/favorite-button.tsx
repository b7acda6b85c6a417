// The star that adds a question to Favorites, or takes it out.
import { setFavorite, type Question } from '@aqb/storage';

import { runChange } from '../../workflows/actions';
import { IconButton } from '../kit/button';

type Starred = Pick<Question, 'id' | 'favorite'>;

export const toggleFavorite = ({ id, favorite }: Starred): void =>
  void runChange({ code: favorite ? 'questionsUnfavorited' : 'questionsFavorited', count: 1 }, (tx) =>
    setFavorite(tx, [id], !favorite),
  );

export function FavoriteButton({ question }: { question: Starred }) {
  const { favorite } = question;
  return (
    <IconButton
      icon="star"
      label={favorite ? 'Remove from favorites' : 'Add to favorites'}
      color={favorite ? 'orange' : 'secondary'}
      filled={favorite}
      onPress={() => toggleFavorite(question)}
    />
  );
}
