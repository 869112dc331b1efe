import { Injectable, type INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import manifest from '../../../package.json';
import { Refusal } from '../refusal.ts';

@Injectable()
export class ApiDescription {
  private app?: INestApplication;
  private document?: OpenAPIObject;

  describe(app: INestApplication): void {
    this.app = app;
  }

  /** Built on first use, to keep it out of start-up. */
  read(): OpenAPIObject {
    if (!this.app) throw new Refusal('unavailable');
    const outline = new DocumentBuilder()
      .setTitle('Ripieno')
      .setDescription('Every refusal is `{code, message}`, in the language of Accept-Language.')
      .setVersion(manifest.version)
      .addBearerAuth()
      .addSecurityRequirements('bearer');
    return (this.document ??= SwaggerModule.createDocument(this.app, outline.build()));
  }
}
