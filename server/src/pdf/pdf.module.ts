import { Module } from '@nestjs/common';
import { PdfProcess } from './pdf-process.ts';
import { Pdfs } from './pdfs.ts';

@Module({ providers: [PdfProcess, Pdfs], exports: [PdfProcess, Pdfs] })
export class PdfModule {}
