import { SegmentedControl } from '@/components/ui/segmented-control';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { listSessionElectiveIds } from '@/rules/session';
import { electiveChosen } from '@/store/progress-slice';
import { selectActiveSession } from '@/store/selectors';

/** The choice between problems 7 and 8 of the active paper. With `problemId`, it shows only if that is one of them. */
export function ElectiveControl({ problemId }: { problemId?: string }) {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const electiveIds = session ? listSessionElectiveIds(session) : [];
  if (!session || !electiveIds.includes(problemId ?? electiveIds[0])) return null;
  return (
    <SegmentedControl
      title={QUIZ_TEXT.elective.title}
      values={electiveIds}
      getLabel={(id) => QUIZ_TEXT.elective.formatChoice(session.plan.problemIds.indexOf(id) + 1)}
      selected={session.electiveId ?? ''}
      onChange={(id) => dispatch(electiveChosen(id))}
    />
  );
}
