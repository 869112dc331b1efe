import { REFUSAL_STATUS, type RefusalCode } from '@ripieno/contract/refusals';
import assert from 'node:assert/strict';
import * as z from 'zod';

const refusalSchema = z.strictObject({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string().min(1),
  fields: z.record(z.string(), z.string().min(1)).optional(),
});

/** Calls a server over HTTP, and fails on any reply that is not exactly what the contract says. */
export class Client {
  constructor(
    private readonly url: string,
    private readonly accessToken?: string,
  ) {}

  /** `request` is a method and a path, such as `GET /home`. */
  ask<Reply>(schema: z.ZodType<Reply>, request: string, body?: object): Promise<Reply> {
    return this.expectReply(200, schema, request, body);
  }

  create<Reply>(schema: z.ZodType<Reply>, path: string, body: object): Promise<Reply> {
    return this.expectReply(201, schema, `POST ${path}`, body);
  }

  async tell(request: string, body?: object): Promise<void> {
    const response = await this.send(request, body);
    assert.equal(response.status, 204, `${request}: ${response.status} ${await response.text()}`);
  }

  async refusal(request: string, body?: object) {
    const response = await this.send(request, body);
    assert(!response.ok, `${request} was not refused`);
    const refusal = refusalSchema.parse(await response.json());
    assert.equal(response.status, REFUSAL_STATUS[refusal.code]);
    return refusal;
  }

  async refusalCode(request: string, body?: object): Promise<RefusalCode> {
    return (await this.refusal(request, body)).code;
  }

  private async expectReply<Reply>(
    status: number,
    schema: z.ZodType<Reply>,
    request: string,
    body?: object,
  ) {
    const response = await this.send(request, body);
    const text = await response.text();
    assert.equal(response.status, status, `${request}: ${response.status} ${text}`);
    const reply = schema.parse(JSON.parse(text));
    // Parsing drops unknown fields, so a difference is a field that the contract does not name.
    assert.deepEqual(JSON.parse(text), reply);
    return reply;
  }

  private send(request: string, body: object = {}): Promise<Response> {
    const [method, path] = request.split(' ');
    const hasBody = method !== 'GET' && method !== 'DELETE';
    const isJson = hasBody && !(body instanceof FormData);
    const sent = isJson ? JSON.stringify(body) : body;
    return fetch(this.url + path, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
      },
      body: hasBody ? sent : undefined,
    });
  }
}
