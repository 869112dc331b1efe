import { Module } from '@nestjs/common';
import { PostCommentsController } from './post-comments.controller.ts';
import { PostCommentsService } from './post-comments.service.ts';
import { PostsController } from './posts.controller.ts';
import { PostsService } from './posts.service.ts';

@Module({
  controllers: [PostsController, PostCommentsController],
  providers: [PostsService, PostCommentsService],
})
export class PostsModule {}
