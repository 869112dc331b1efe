import { describe, expect, it } from 'vitest';
import { testServer } from '../../../test/server/test-server.ts';

const ASSET_LINKS = '/.well-known/assetlinks.json';
const APP_SITE_ASSOCIATION = '/.well-known/apple-app-site-association';

const createFingerprint = (byte: string) => Array(32).fill(byte).join(':');

describe('without signing settings', () => {
  const server = testServer();

  it('associates no Android app', async () => {
    expect((await server.anonymous.get(ASSET_LINKS)).body).toEqual([]);
  });

  it('associates no iOS app', async () => {
    const { body } = await server.anonymous.get(APP_SITE_ASSOCIATION);
    expect(body).toEqual({ applinks: { details: [] } });
  });
});

describe('with signing settings', () => {
  const server = testServer({
    ANDROID_CERT_FINGERPRINTS: `${createFingerprint('AB')}, ${createFingerprint('cd')}`,
    APPLE_TEAM_ID: 'ABCDE12345',
  });

  it('lists each Android certificate in upper case', async () => {
    expect((await server.anonymous.get(ASSET_LINKS)).body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.ripieno.app',
          sha256_cert_fingerprints: [createFingerprint('AB'), createFingerprint('CD')],
        },
      },
    ]);
  });

  it("gives the iOS app the web client's paths only", async () => {
    const { body } = await server.anonymous.get(APP_SITE_ASSOCIATION);
    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.org.ripieno.app'], components: [{ '/': '/app/*' }] },
    ]);
  });
});
