import { convertToSingleLine } from './text/fields';

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_STEM_LENGTH = 60;
/** The characters that paths and URIs reserve, and the controls that reverse the direction of text. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"'<>|%#^`[\]{}\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;

/** Returns a name that is safe on every file system and in a URI, whatever `projectName` holds. */
export function createFileName(projectName: string, extension: string): string {
  const safeName = convertToSingleLine(projectName.replace(UNSAFE_CHARACTER_PATTERN, ' '));
  const stem = [...safeName]
    .slice(0, MAX_FILE_STEM_LENGTH)
    .filter((character) => !LONE_SURROGATE_PATTERN.test(character))
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'structure'}.${extension}`;
}
