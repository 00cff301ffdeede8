import { readdirSync, readFileSync } from 'node:fs';
import type { Licence } from '@/rules/content';
import { dependencies } from '../../../package.json';

/** Build tools whose output ships in the app: the font, formula outlines and readings. */
const BUNDLED_DATA_SOURCES = [
  '@expo-google-fonts/noto-sans-jp',
  '@mathjax/src',
  '@mathjax/mathjax-tex-font',
  'kuromoji',
];

export function listLicences(): Licence[] {
  return [...BUNDLED_DATA_SOURCES, ...Object.keys(dependencies)].map((packageName) => {
    const directory = `node_modules/${packageName}`;
    const readFile = (name: string) => readFileSync(`${directory}/${name}`, 'utf8');
    const { license: identifier } = JSON.parse(readFile('package.json')) as { license: string };
    const notices = readdirSync(directory).filter((name) => /^(licen[cs]e|notice)/i.test(name));
    // Hard line breaks would wrap twice on a phone.
    const text = notices
      .map(readFile)
      .join('\n\n')
      .replace(/(?<=\S) *\n *(?=\S)/g, ' ');
    return { packageName, identifier, text: text.trim() || identifier };
  });
}
