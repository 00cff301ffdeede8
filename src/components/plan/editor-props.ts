import type { Day } from '@/rules/day';
import type { Settings } from '@/rules/user-data';

/** The props of a dialog or sheet that edits the study plan, from Settings or from Home. */
export interface EditorProps {
  settings: Settings;
  today: Day;
  onChange: (changes: Partial<Settings>) => void;
  onClose: () => void;
}
