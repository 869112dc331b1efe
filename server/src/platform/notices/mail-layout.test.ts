import { DARK_COLORS, LIGHT_COLORS } from '@ripieno/contract/colors';
import { describe, expect, it } from 'vitest';
import { renderMailHtml } from './mail-html.ts';
import { renderMailText } from './mail-text.ts';

const LINK = 'https://band.example.org/x';
const OPTIONS = {
  language: 'en',
  site: { label: 'Ripieno', url: LINK },
  unsubscribe: { label: 'Stop', url: LINK },
};
const LETTER = {
  subject: 'Subject',
  ensembleName: 'Riverside Winds',
  heading: 'Heading',
  paragraphs: ['Text'],
  facts: [
    { label: 'Rehearsal', value: '2 March' },
    { label: 'Rehearsal', value: '9 March' },
    { label: 'File', value: 'Plan.pdf', url: LINK },
  ],
  code: '123456',
  buttons: [
    { label: 'Yes', url: LINK, tone: 'yes' },
    { label: 'Open', url: LINK },
  ],
  footnote: 'Footnote',
};

describe('renderMailHtml', () => {
  it('overrides each inline light color with its dark counterpart', () => {
    const html = renderMailHtml(LETTER, OPTIONS);
    const [, darkRules] = html.match(/prefers-color-scheme:dark(.*)<\/style>/s);
    const inlineColors = html.match(/<[^>]+>/g).flatMap(tag =>
      [...tag.matchAll(/([\w-]+):[^:;]*(#\w{6})/g)].map(([, property, color]) => ({
        tag,
        property,
        color,
      })),
    );

    expect(inlineColors).not.toEqual([]);
    for (const { tag, property, color } of inlineColors) {
      const name = Object.keys(LIGHT_COLORS).find(key => LIGHT_COLORS[key] === color);
      const [, className] = darkRules.match(
        `([\\w-]+){${property}:${DARK_COLORS[name]}!important}`,
      );
      expect(tag).toContain(className);
    }
  });
});

describe('renderMailText', () => {
  it('lists consecutive facts under their shared label', () => {
    expect(renderMailText(LETTER, OPTIONS)).toContain('Rehearsal:\n  2 March\n  9 March\n');
  });

  it('puts a no-break space before a colon in French', () => {
    expect(renderMailText(LETTER, { ...OPTIONS, language: 'fr' })).toContain(`Yes\u00a0: ${LINK}`);
  });
});

it.each([renderMailHtml, renderMailText])('$name names the ensemble', render => {
  expect(render(LETTER, OPTIONS)).toContain('Riverside Winds');
});
