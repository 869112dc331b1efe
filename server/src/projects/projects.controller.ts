import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  projectInput,
  projectListSchema,
  projectSchema,
  type Project,
  type ProjectInput,
  type ProjectList,
} from '@ripieno/contract/schedule/projects';
import { Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { ProjectsService } from './projects.service.ts';

@Controller()
export class ProjectsController {
  constructor(private readonly projects: ProjectsService) {}

  @Post('ensembles/:id/projects')
  @Creates(projectSchema)
  create(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: projectInput }) input: ProjectInput,
  ): Promise<Project> {
    return this.projects.create(me, ensembleId, input);
  }

  @Get('ensembles/:id/projects')
  @Replies(projectListSchema)
  list(@Me() me: User, @Id() ensembleId: string): Promise<ProjectList> {
    return this.projects.list(me, ensembleId);
  }

  @Get('projects/:id')
  @Replies(projectSchema)
  read(@Me() me: User, @Id() id: string): Promise<Project> {
    return this.projects.read(me, id);
  }

  @Put('projects/:id')
  @Replies(projectSchema)
  edit(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: projectInput }) input: ProjectInput,
  ): Promise<Project> {
    return this.projects.edit(me, id, input);
  }

  @Delete('projects/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.projects.remove(me, id);
  }
}
