import { Module } from '@nestjs/common';
import { LibraryController } from './library.controller.ts';
import { LibraryService } from './library.service.ts';
import { ProgramController } from './program.controller.ts';
import { ProgramService } from './program.service.ts';

@Module({
  controllers: [LibraryController, ProgramController],
  providers: [LibraryService, ProgramService],
})
export class ProgramModule {}
