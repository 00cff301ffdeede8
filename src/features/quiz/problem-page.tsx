import type { Problem } from '@/rules/content';
import type { PageProps } from './page-props';
import { PassagePage } from './passage-page';
import { QuestionPage } from './question-page';
import { TermPage } from './term-page';

export function ProblemPage({ problem, ...pageProps }: PageProps<Problem>) {
  switch (problem.kind) {
    case 'question':
      return <QuestionPage problem={problem} {...pageProps} />;
    case 'passage':
      return <PassagePage key={problem.id} problem={problem} {...pageProps} />;
    case 'term':
      return <TermPage problem={problem} {...pageProps} />;
  }
}
