import { Controller, Get, Inject } from '@nestjs/common';
import { APP_BASE } from '@ripieno/contract/screen-paths';
import { Open } from '../platform/auth/auth.guard.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';

interface AssetLink {
  relation: string[];
  target: { namespace: 'android_app'; package_name: string; sha256_cert_fingerprints: string[] };
}

interface AppSiteAssociation {
  applinks: { details: { appIDs: string[]; components: { '/': string }[] }[] };
}

/** The files that Android and iOS fetch before they let the phone app open this server's links. */
@Controller('.well-known')
export class AppLinksController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Open()
  @Get('assetlinks.json')
  getAssetLinks(): AssetLink[] {
    const { PHONE_APP_ID, ANDROID_CERT_FINGERPRINTS } = this.settings;
    if (!ANDROID_CERT_FINGERPRINTS) return [];
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: PHONE_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ];
  }

  @Open()
  @Get('apple-app-site-association')
  getAppSiteAssociation(): AppSiteAssociation {
    const { PHONE_APP_ID, APPLE_TEAM_ID } = this.settings;
    if (!APPLE_TEAM_ID) return { applinks: { details: [] } };
    const appIDs = [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`];
    return { applinks: { details: [{ appIDs, components: [{ '/': `${APP_BASE}/*` }] }] } };
  }
}
