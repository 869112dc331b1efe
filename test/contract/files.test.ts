import { fileInfoSchema } from '@ripieno/contract/files/schemas';
import { expect, test } from 'vitest';
import { fileForm, silence } from '../server/files.ts';
import { signUp, signUpConfirmed } from './support/scenes.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  test('an upload comes back to its uploader alone', async () => {
    const { api, accessToken } = await signUpConfirmed(server);
    const file = await api.create(
      fileInfoSchema,
      '/uploads',
      fileForm('Flûte 你好.wav', silence()),
    );
    expect(file).toMatchObject({ name: 'Flûte 你好.wav', kind: 'audio', mime: 'audio/wav' });
    const path = `/files/${file.fileKey}`;
    expect(await api.ask(fileInfoSchema, `GET ${path}/info`)).toEqual(file);

    const reply = await fetch(server.url + path, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    expect(Buffer.from(await reply.arrayBuffer())).toEqual(silence());
    expect(await (await signUp(server)).api.refusalCode(`GET ${path}`)).toBe('not_found');
  });

  test('uploading needs a confirmed address and an allowed type', async () => {
    const [unconfirmed, confirmed] = [await signUp(server), await signUpConfirmed(server)];
    const page = fileForm('Part.pdf', '<html>');
    expect(await unconfirmed.api.refusalCode('POST /uploads', page)).toBe('email_unconfirmed');
    expect(await confirmed.api.refusalCode('POST /uploads', page)).toBe('file_type_refused');
  });
});
