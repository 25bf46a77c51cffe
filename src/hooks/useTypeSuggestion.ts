import { useMemo } from 'react';
import { createClassifier } from '../domain/sorting/classification/createClassifier';
import { useAppSelector } from '../redux/hooks';
import { selectAnswers } from '../redux/selectors';
import { loadTypeCorrections } from '../redux/thunks/taskEditorThunks';
import { useQuery } from './useQuery';

/** Returns a function that gives the type id that on-device sorting chooses for a title. */
export function useTypeSuggestion(): (title: string) => string {
  const { lifeArea } = useAppSelector(selectAnswers);
  const { data: corrections } = useQuery(loadTypeCorrections);

  return useMemo(() => {
    const classifyTitle = createClassifier({
      lifeArea,
      corrections: corrections ?? [],
    });
    return title => classifyTitle(title).typeId;
  }, [lifeArea, corrections]);
}
