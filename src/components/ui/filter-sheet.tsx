import { useState, type ReactNode } from 'react';
import { COMMON_TEXT } from '@/constants/strings/common';
import { Button } from './button';
import { Chip } from './chip';
import { Sheet } from './sheet';
import { Row } from './stack';

interface FilterSheetProps {
  activeCount: number;
  resultCount: number;
  onClear: () => void;
  children: ReactNode;
}

/** A chip that opens a sheet of filters. */
export function FilterSheet({ activeCount, resultCount, onClear, children }: FilterSheetProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const footer = (
    <Row wrap>
      <Button label={COMMON_TEXT.clearFilters} variant="tinted" fill onPress={onClear} />
      <Button label={COMMON_TEXT.formatShowResults(resultCount)} fill onPress={closeSheet} />
    </Row>
  );
  return (
    <>
      <Chip
        icon="options-outline"
        label={activeCount > 0 ? `${COMMON_TEXT.filter} ${activeCount}` : COMMON_TEXT.filter}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={COMMON_TEXT.filter} footer={footer} onClose={closeSheet}>
          {children}
        </Sheet>
      )}
    </>
  );
}
