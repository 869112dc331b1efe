import { Module } from '@nestjs/common';
import { PartPublisherModule } from '../parts/part-publisher.module.ts';
import { PdfModule } from '../pdf/pdf.module.ts';
import { BatchReader } from './batch-reader.ts';
import { ConfirmationService } from './confirmation.service.ts';
import { FilingController } from './filing.controller.ts';
import { FilingService } from './filing.service.ts';
import { PreviewsService } from './previews.service.ts';

@Module({
  imports: [PdfModule, PartPublisherModule],
  controllers: [FilingController],
  providers: [BatchReader, FilingService, PreviewsService, ConfirmationService],
})
export class FilingModule {}
