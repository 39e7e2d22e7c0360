/** A link ends before whitespace, and before the punctuation of the sentence around it. */
const LINK_PATTERN = /((?:https?|hoodpin):\/\/\S*[^\s.,;:!?)'"])/;

interface TextSegment {
  text: string;
  isLink: boolean;
}

export function splitLinks(text: string): TextSegment[] {
  // split puts the matches of the capturing group at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}
