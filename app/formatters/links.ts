import { tokenize } from 'linkifyjs';

interface TextRun {
  text: string;
  url?: string;
}

const SAFE_TO_OPEN = /^(https?:\/\/|mailto:)/i;

/** Cuts a text at its web and email addresses. Joined again, the runs are the text. */
export function splitAtLinks(text: string): TextRun[] {
  return tokenize(text).map(token => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: SAFE_TO_OPEN.test(url) ? url : undefined };
  });
}
