import { useState, type ComponentType } from 'react';
import type { EditorProps } from '@/components/plan/editor-props';
import { selectToday } from '@/store/selectors';
import { useSettings } from './use-settings';
import { useAppSelector } from './use-store';

/** Returns the open editor of the study plan, connected to the settings, and a function that opens one. */
export function usePlanEditor(onClosed?: () => void) {
  const [settings, updateSettings] = useSettings();
  const today = useAppSelector(selectToday);
  const [open, setOpen] = useState<{ Editor: ComponentType<EditorProps> } | null>(null);
  const closeEditor = () => {
    setOpen(null);
    onClosed?.();
  };
  return {
    editor: open && (
      <open.Editor settings={settings} today={today} onChange={updateSettings} onClose={closeEditor} />
    ),
    openEditor: (Editor: ComponentType<EditorProps>) => setOpen({ Editor }),
  };
}
