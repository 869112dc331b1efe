import fc from 'fast-check';
import { expect, it } from 'vitest';
import { storableString } from '../values.ts';
import { cleanFileName, extensionOf } from './names.ts';

const anyUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));

it('makes any name short, storable and free of folders, and keeps its extension', () => {
  const unit = fc.oneof(anyUnit, fc.constantFrom('/', '\\', '\0', '\n', '𝄞'));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), stem => {
      const name = cleanFileName(`${stem}.PDF`);
      expect(storableString.safeParse(name).success).toBe(true);
      expect([...name].length).toBeLessThanOrEqual(200);
      expect(name).not.toMatch(/[/\\\n]/);
      expect(extensionOf(name)).toBe('pdf');
    }),
  );
});

it.each([
  ['Flûte 你好 𝄞.pdf', 'Flûte 你好 𝄞.pdf'],
  ['Part\u202efdp.exe', 'Partfdp.exe'],
  ['..', 'file'],
  [' ', 'file'],
])('cleans %j to %j', (given, name) => {
  expect(cleanFileName(given)).toBe(name);
});
