import { Controller, Get } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { homeSchema, type Home } from '@ripieno/contract/schedule/home';
import { Me } from '../platform/auth/auth.guard.ts';
import { Replies } from '../platform/http/decorators.ts';
import { HomeService } from './home.service.ts';

@Controller('home')
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @Replies(homeSchema)
  read(@Me() me: User): Promise<Home> {
    return this.home.read(me);
  }
}
