import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { ok } from '../server/client.ts';
import { engrave, firstPage, laterPage, TITLE } from '../server/engraving.ts';
import { dropDirectory } from './support/drop-directory.ts';
import { expect, test } from './support/fixtures.ts';

/** Writes a piece's PDFs, and returns their directory. */
async function writePartFiles() {
  const directory = test.info().outputPath('parts');
  const writePdf = async (name: string, ...content: Parameters<typeof engrave>) =>
    writeFile(`${directory}/${name}`, await engrave(...content));
  await mkdir(directory);
  await writePdf('Tuba.pdf', [firstPage('Tuba')]);
  await writePdf('Winds.pdf', [
    firstPage('Flute 1'),
    firstPage('Horn 1'),
    laterPage(2),
    laterPage(3),
  ]);
  await writePdf('Accordion.pdf', [firstPage('Accordion')]);
  await writePdf('Oboe.pdf', [firstPage('Oboe')], { ownerPassword: 'a', userPassword: 'b' });
  return directory;
}

test('a librarian drops a directory of parts, corrects it and publishes it', async ({
  stage,
  open,
}) => {
  test.slow();
  const band = await stage.band();
  const player = await band.join({ role: 'Horn 2' });
  const piece = await ok(
    band.admin.post(`/ensembles/${band.id}/submissions`, { title: TITLE, composer: randomUUID() }),
  );
  const playersParts = async () => (await ok(player.get(`/pieces/${piece.id}`))).parts;
  const page = await open(band.admin, `/app/pieces/${piece.id}`);
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  async function giveTo(role: string) {
    await page.getByRole('checkbox', { name: role, exact: true }).click();
    await button('Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await button('Upload parts').click();
  await button('Choose PDFs').waitFor();
  await dropDirectory(page, await writePartFiles());
  await page.getByText('Oboe.pdf needs a password').waitFor();
  await expect(button(/Accordion/)).toContainText('No role matches this part');
  await expect(button(/Accordion/).locator('img')).toHaveAttribute('src', /^blob:/);
  await button(/Accordion/).click();
  await giveTo('Bass clarinet');

  await button('Check the cuts').click();
  await page.getByRole('checkbox', { name: 'A part starts on page 3' }).press('Space');
  await button('Change the part from page 3').press('Enter');
  await giveTo('Horn 2');
  await button('Done').click();
  await expect(page).toHaveURL(/filing$/);

  await page.reload();
  await expect(button(/Horn 2/)).toContainText('Pages 3–4');
  expect(await playersParts()).toEqual([]);
  await button('Publish 5 parts').click();
  await expect(page.getByText('5 parts published')).toBeVisible();
  expect(await playersParts()).toMatchObject([{ label: 'Horn 2', pages: 2 }]);
});
