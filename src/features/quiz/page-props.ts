import type { ReactNode } from 'react';
import type { Problem } from '@/rules/content';
import type { Responses } from '@/rules/user-data';

export interface PageProps<Item extends Problem> {
  problem: Item;
  /** `exam` withholds every hint, and `review` shows a finished session. */
  context: 'practice' | 'exam' | 'review';
  /** Undefined until the learner has responded. */
  responses: Responses | undefined;
  isGraded: boolean;
  permutation: number;
  /** True while the calculator or the palette takes part of the screen. */
  isCompact?: boolean;
  onRespond?: (responses: Responses) => void;
  /** Controls above the problem. */
  children?: ReactNode;
}
