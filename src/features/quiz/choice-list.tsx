import { Column } from '@/components/ui/stack';
import { useContentWidth } from '@/components/ui/use-content-width';
import { getChoiceOrder } from '@/rules/choice-order';
import type { Responses } from '@/rules/user-data';
import type { RichText } from '@/typesetting/rich-text';
import { ChoiceCard, getChoiceState } from './choice-card';

interface ChoiceListProps {
  choices: RichText[];
  permutation: number;
  chosenIndex: number | null | undefined;
  /** Undefined until the problem is graded. */
  revealedKey: number | undefined;
  /** Leaves out the choices that are neither the key nor chosen. */
  hidesOthers?: boolean;
  onRespond?: (responses: Responses) => void;
}

/** The five choices of a question or a term. */
export function ChoiceList({
  choices,
  permutation,
  chosenIndex,
  revealedKey,
  hidesOthers,
  onRespond,
}: ChoiceListProps) {
  const width = useContentWidth();
  const selectChoice = (index: number) => onRespond?.([index]);
  return (
    <Column gap={8}>
      {getChoiceOrder(permutation).map((index, position) => {
        const state = getChoiceState(index, chosenIndex, revealedKey);
        if (hidesOthers && state === 'idle') return null;
        return (
          <ChoiceCard
            key={position}
            index={index}
            label={String(position + 1)}
            text={choices[index]}
            state={state}
            width={width}
            onSelect={selectChoice}
          />
        );
      })}
    </Column>
  );
}
