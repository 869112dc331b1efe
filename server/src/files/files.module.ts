import { Global, Module } from '@nestjs/common';
import { DownloadsService } from './downloads.service.ts';
import { FilesController } from './files.controller.ts';
import { Files } from './files.ts';
import { UploadsService } from './uploads.service.ts';

@Global()
@Module({
  controllers: [FilesController],
  providers: [Files, UploadsService, DownloadsService],
  exports: [Files],
})
export class FilesModule {}
