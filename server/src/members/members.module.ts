import { Module } from '@nestjs/common';
import { SubstitutionsModule } from '../substitutions/substitutions.module.ts';
import { MembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';

@Module({
  imports: [SubstitutionsModule],
  controllers: [MembersController],
  providers: [MembersService],
})
export class MembersModule {}
