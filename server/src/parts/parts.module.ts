import { Module } from '@nestjs/common';
import { PdfModule } from '../pdf/pdf.module.ts';
import { FoldersController } from './folders.controller.ts';
import { FoldersService } from './folders.service.ts';
import { PartPublisherModule } from './part-publisher.module.ts';
import { PartsController } from './parts.controller.ts';
import { PartsService } from './parts.service.ts';

@Module({
  imports: [PartPublisherModule, PdfModule],
  controllers: [FoldersController, PartsController],
  providers: [FoldersService, PartsService],
  exports: [FoldersService],
})
export class PartsModule {}
