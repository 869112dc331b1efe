import { Controller, Get } from '@nestjs/common';
import { type OpenAPIObject } from '@nestjs/swagger';
import { Open } from '../auth/auth.guard.ts';
import { Database } from '../database.ts';
import { ApiDescription } from './api-description.ts';

@Controller()
export class StatusController {
  constructor(
    private readonly db: Database,
    private readonly description: ApiDescription,
  ) {}

  /** The phone app checks `service` before it accepts a server address. */
  @Open()
  @Get('health')
  async getHealth(): Promise<{ status: 'ok'; service: 'ripieno' }> {
    await this.db.run('SELECT');
    return { status: 'ok', service: 'ripieno' };
  }

  @Open()
  @Get('openapi.json')
  openApi(): OpenAPIObject {
    return this.description.read();
  }
}
