import { Controller, Get, Header } from '@nestjs/common';
import { Open } from '../auth/auth.guard.ts';
import { POST_ON_OPEN_SCRIPT } from './page.ts';

// A page that a browser only loads ahead, in case it is wanted, must not post yet.
const SOURCE = `const form = document.currentScript.closest('form');
function post() {
  const mark = Object.assign(document.createElement('input'), { type: 'hidden', name: 'by', value: 'script' });
  form.append(mark);
  form.submit();
  mark.remove();
}
if (document.prerendering) document.addEventListener('prerenderingchange', post);
else post();
`;

/** A file of its own, since the content security policy allows no inline script. */
@Controller()
export class PageScriptController {
  @Get(POST_ON_OPEN_SCRIPT)
  @Open()
  @Header('content-type', 'text/javascript; charset=utf-8')
  @Header('cache-control', 'public, max-age=86400')
  postOnOpen(): string {
    return SOURCE;
  }
}
