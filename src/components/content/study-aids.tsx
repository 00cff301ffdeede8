import { COMMON_TEXT } from '@/constants/strings/common';
import type { Citation, Mnemonic } from '@/typesetting/bodies';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RichTextView } from './rich-text-view';
import { Column } from '@/components/ui/stack';

export function MnemonicText({ mnemonic }: { mnemonic: Mnemonic }) {
  return (
    <>
      <RichTextView text={mnemonic.phrase} variant="heading" />
      <RichTextView text={mnemonic.meaning} />
    </>
  );
}

/** Lists the cards for the mnemonic and the legal basis that follow an explanation or a lesson. */
export function listStudyAids(mnemonic: Mnemonic | undefined, citations: Citation[]) {
  return [
    mnemonic && (
      <Card key="mnemonic" title={COMMON_TEXT.mnemonic} icon="musical-notes" tone="accent">
        <MnemonicText mnemonic={mnemonic} />
      </Card>
    ),
    citations.length > 0 && (
      <Card key="citations" title={COMMON_TEXT.citations} icon="library">
        {citations.map((citation, index) => (
          <CitationText key={index} {...citation} />
        ))}
      </Card>
    ),
  ].filter(Boolean);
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
