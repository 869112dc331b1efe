import { Module } from '@nestjs/common';
import { AttendanceController } from './attendance.controller.ts';
import { GridService } from './grid.service.ts';
import { RollCallService } from './roll-call.service.ts';

@Module({ controllers: [AttendanceController], providers: [RollCallService, GridService] })
export class AttendanceModule {}
