import { COMMON_TEXT } from '@/constants/strings/common';
import type { Citation, Mnemonic } from '@/typesetting/bodies';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RichTextView } from './rich-text-view';
import { Column } from '@/components/ui/stack';

/** The mnemonic and legal basis that follow an explanation or a knowledge item. */
export function StudyAids({ mnemonic, citations }: { mnemonic?: Mnemonic; citations: Citation[] }) {
  return (
    <>
      {mnemonic && (
        <Card title={COMMON_TEXT.mnemonic} icon="musical-notes" tone="accent">
          <RichTextView text={mnemonic.phrase} variant="heading" />
          <RichTextView text={mnemonic.meaning} />
        </Card>
      )}
      {citations.length > 0 && (
        <Card title={COMMON_TEXT.citations} icon="library">
          {citations.map((citation, index) => (
            <CitationText key={index} {...citation} />
          ))}
        </Card>
      )}
    </>
  );
}

export function CitationText({ lawName, articles, edition }: Citation) {
  return (
    <Column>
      <AppText variant="label">{[lawName, ...articles].join(' ')}</AppText>
      <AppText variant="caption" color="inkMuted">
        {COMMON_TEXT.formatEdition(edition)}
      </AppText>
    </Column>
  );
}
