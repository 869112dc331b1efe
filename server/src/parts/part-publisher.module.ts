import { Module } from '@nestjs/common';
import { PartPublisher } from './part-publisher.ts';

@Module({ providers: [PartPublisher], exports: [PartPublisher] })
export class PartPublisherModule {}
