import { TASKS, type TaskReply, type TaskRequest } from './tasks.ts';

async function perform({ name, input }: TaskRequest): Promise<TaskReply> {
  try {
    return { result: await TASKS[name](input) };
  } catch (error) {
    return { failure: /password/i.test(String(error)) ? 'pdf_locked' : 'pdf_damaged' };
  }
}

process.on('message', (request: TaskRequest) => {
  void perform(request).then(reply => process.send?.(reply));
});
