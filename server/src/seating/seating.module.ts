import { Module } from '@nestjs/common';
import { PdfModule } from '../pdf/pdf.module.ts';
import { ChartsController } from './charts.controller.ts';
import { ChartsService } from './charts.service.ts';
import { PlansController } from './plans.controller.ts';
import { PlansService } from './plans.service.ts';

@Module({
  imports: [PdfModule],
  controllers: [PlansController, ChartsController],
  providers: [PlansService, ChartsService],
})
export class SeatingModule {}
