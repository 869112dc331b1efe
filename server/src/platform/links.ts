import { Inject, Injectable } from '@nestjs/common';
import { APP_BASE } from '@ripieno/contract/screen-paths';
import { SETTINGS, type Settings } from './settings.ts';

/** Absolute addresses, for mail and feeds. */
@Injectable()
export class Links {
  readonly hostname: string;
  readonly isSecure: boolean;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    const url = new URL(settings.PUBLIC_URL);
    this.hostname = url.hostname;
    this.isSecure = url.protocol === 'https:';
  }

  route(path: string): string {
    return this.settings.PUBLIC_URL + path;
  }

  screen(path: string): string {
    return this.route(APP_BASE + path);
  }
}
