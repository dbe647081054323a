import contract from './cases/syncContract.json';
import { createFakeBackend, FAKE_SERVER_ADDRESS } from './fakeBackend';
import type { HttpRequest } from '../models/services/http';

type RequestStep = {
  request: {
    method: HttpRequest['method'];
    path: string;
    query?: Record<string, string>;
    body?: object;
    bodyBase64?: string;
    key?: keyof typeof contract.keys | null;
  };
  response: { status: number; body?: object; bodyBase64?: string };
  save?: Record<string, string>;
};
type Step = RequestStep | { action: 'dump' | 'restore' };

/** Replaces each `"$name"` with its saved value, and each `"*"` with a matcher. */
function resolvePlaceholders<Value>(
  value: Value,
  variables: Map<string, unknown>,
): Value {
  return JSON.parse(JSON.stringify(value), (_name, member: unknown) =>
    member === '*'
      ? expect.anything()
      : (typeof member === 'string' && variables.get(member)) || member,
  );
}

function toHttpRequest(request: RequestStep['request']): HttpRequest {
  const { method, path, query, body, bodyBase64, key = 'main' } = request;
  return {
    method,
    url: `${FAKE_SERVER_ADDRESS}${path}?${new URLSearchParams(query)}`,
    headers: key ? { Authorization: `Bearer ${contract.keys[key]}` } : {},
    body: bodyBase64 ? Buffer.from(bodyBase64, 'base64') : JSON.stringify(body),
    responseType: 'text',
    timeoutMs: 0,
  };
}

test.each(contract.cases)('$name', ({ steps }) => {
  const backend = createFakeBackend(() => Date.parse('2027-01-14'));
  for (const name of contract.registeredKeys) {
    backend.addKey(contract.keys[name as keyof typeof contract.keys]);
  }
  const variables = new Map<string, unknown>();
  let restoreDump = backend.saveDump();

  function runRequestStep({ request, response, save = {} }: RequestStep): void {
    const result = backend.handleRequest(toHttpRequest(request));
    expect(result).toMatchObject({ status: response.status });
    const content = 'body' in result ? result.body : '';
    if (typeof content !== 'string') {
      expect(Buffer.from(content).toString('base64')).toBe(response.bodyBase64);
      return;
    }
    const body: Record<string, unknown> = JSON.parse(content || '{}');
    expect(body).toEqual({ ...body, ...response.body });
    for (const [name, member] of Object.entries(save)) {
      variables.set(`$${name}`, body[member]);
    }
  }

  for (const step of steps as Step[]) {
    if (!('action' in step)) {
      runRequestStep(resolvePlaceholders(step, variables));
    } else if (step.action === 'dump') {
      restoreDump = backend.saveDump();
    } else {
      restoreDump();
    }
  }
});
